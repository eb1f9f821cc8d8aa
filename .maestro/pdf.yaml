appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn: "Void, I passed urine"
- tapOn: "History"
- tapOn: "Export"
- tapOn: "Share PDF"
- runFlow: steps/cancel-share.yaml
- assertNotVisible: "Couldn't create PDF"
