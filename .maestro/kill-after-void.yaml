appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn:
    text: "Void, I passed urine"
    waitToSettleTimeoutMs: 0
- stopApp
- launchApp
- assertVisible: ".*Void,.* not measured"
