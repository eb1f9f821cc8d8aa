appId: app.rill.diary
tags: [android]
---
- runFlow: start.yaml
- tapOn: "Drink"
- assertVisible: "Save without amount"
- back
- assertNotVisible: "Save without amount"
- assertVisible: "Void, I passed urine"
