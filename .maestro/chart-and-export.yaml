appId: app.rill.diary
---
- runFlow: start.yaml

# A void and no drink is the diary that a chart is likeliest to fail on.
- tapOn: "Void, I passed urine"
- tapOn: "Chart"
- assertVisible: "Bar chart of voids.*"
- tapOn: "Export"
- extendedWaitUntil:
    visible: "Preview of the summary image.*"
    timeout: 20000
