appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn: "Leak"
- scrollUntilVisible:
    element: "Note \\(optional\\)"
- tapOn: "Note \\(optional\\)"
- inputText: "On the stairs"

# The keyboard is still up, and must cover neither the note nor Save.
- assertVisible: "On the stairs"
- tapOn: "Save"
- assertVisible: ".*Leak, Drops, On the stairs"
