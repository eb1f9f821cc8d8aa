appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn:
    text: "Void, I passed urine"
    waitToSettleTimeoutMs: 0
- stopApp
- launchApp
- assertVisible: ".*Void, Add amount, not measured"
