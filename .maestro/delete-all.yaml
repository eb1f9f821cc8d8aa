appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn: "Void, I passed urine"
- tapOn: "Settings"
- scrollUntilVisible:
    element: "Delete all data.*"
    centerElement: true
- tapOn: "Delete all data.*"
- tapOn: "Type DELETE to confirm"
- inputText: "DELETE"

# The keyboard is still up, and must not cover the button.
- tapOn:
    text: "Delete"
    rightOf: "Cancel"
- tapOn: "History"
- assertVisible: "No entries yet.*"
