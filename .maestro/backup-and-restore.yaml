appId: app.rill.diary
# The system's own labels, as on a phone in English.
env:
  DOCUMENTS: "Documents"
  USE_FOLDER: "(?i)use this folder"
  ALLOW: "(?i)allow"
  SAVE_TO_FILES: "Save to Files"
  BACKUP_FILE: "rill-backup.*"
---
- runFlow: start.yaml
- tapOn: "Void, I passed urine"
- tapOn: "Settings"
- scrollUntilVisible:
    element: "Save backup.*"
    centerElement: true
- tapOn: "Save backup.*"
- runFlow:
    when: { platform: Android }
    commands:
      - tapOn: "Save to a folder.*"
      - tapOn: ${DOCUMENTS}
      - tapOn: ${USE_FOLDER}
      - tapOn: ${ALLOW}
      - assertVisible: "Backup saved"
- runFlow:
    when: { platform: iOS }
    commands:
      - tapOn: ${SAVE_TO_FILES}
      - tapOn: "Save"

# A fresh install stands in for the new phone.
- runFlow: start.yaml
- tapOn: "Settings"
- scrollUntilVisible:
    element: "Restore from backup.*"
    centerElement: true
- tapOn: "Restore from backup.*"
- tapOn: ${BACKUP_FILE}
- tapOn: "Restore"
- tapOn: "History"
- assertVisible: ".*Void, not measured"
