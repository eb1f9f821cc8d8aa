appId: app.rill.diary
---
- runFlow:
    when: { platform: iOS }
    commands:
      - tapOn: "Done"
- runFlow:
    when: { platform: Android }
    commands:
      - tapOn: { id: "android:id/button1" }
