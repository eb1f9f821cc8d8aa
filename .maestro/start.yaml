# The steps that every flow begins with: a fresh install, past the notice.
appId: app.rill.diary
---
- launchApp:
    clearState: true
- assertVisible: ".*not medical advice.*"
- tapOn: "Got it"
- assertVisible: "Drink"
