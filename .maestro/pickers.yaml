appId: app.rill.diary
---
- runFlow: start.yaml
- tapOn: "History"
- tapOn: "Add entry"
- tapOn: "Got up"

# Each picker opens on the entry's own value, so accepting it must change nothing.
- tapOn: "Date, Today"
- runFlow: steps/accept-picker.yaml
- tapOn: "Time, .*"
- runFlow: steps/accept-picker.yaml
- assertVisible: "Date, Today"
- assertNotVisible: "Make it yesterday"
- tapOn: "Save"
- assertVisible: "Today.*Got up"
