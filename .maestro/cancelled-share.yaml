appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn: "Void, I passed urine"
- tapOn: "History"
- tapOn: "Export"
- tapOn: "Share CSV"
- runFlow: steps/cancel-share.yaml
- assertNotVisible: "Couldn't open the share sheet"

# A cancelled share must not block the next.
- tapOn: "Share image"
- runFlow: steps/cancel-share.yaml
- assertVisible: "Share image"
