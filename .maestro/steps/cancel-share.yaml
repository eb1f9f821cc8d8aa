# Waits for the system's share sheet, and closes it without sending.
appId: app.rill.diary
---
- runFlow:
    when: { platform: iOS }
    commands:
      - extendedWaitUntil: { visible: { id: "ActivityListView" }, timeout: 30000 }
      - tapOn: { id: "header.closeButton" }
- runFlow:
    when: { platform: Android }
    commands:
      - extendedWaitUntil: { visible: { id: ".*:id/resolver_list" }, timeout: 30000 }
      - back
