appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn: "Void, I passed urine"
- tapOn: "Add details"
- tapOn: "Add 200 mL"
- tapOn: "Add 50 mL"
- tapOn: "Save"

# The entry outlives the app.
- launchApp
- tapOn: "History"
- tapOn: ".*Void, 250 mL"
- scrollUntilVisible:
    element: "Delete"
- tapOn: "Delete"
- tapOn: "Undo"
- assertVisible: ".*Void, 250 mL"
