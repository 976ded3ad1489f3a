# Not yet run on a device or an emulator. Clears the app's data.
# Needs a store test account that does not own the product. The payment sheet belongs to the store
# and can ask for a password, so the tester confirms it while the flow waits.
appId: app.tazzina
name: Buy the unlock
tags:
  - store-sandbox
---
- launchApp:
    clearState: true
- tapOn: Settings
- scrollUntilVisible:
    element: See the unlock
- tapOn: See the unlock
- extendedWaitUntil:
    visible: Buy for.*
    timeout: 15000
- tapOn: Buy for.*
- extendedWaitUntil:
    visible: Everything is unlocked
    timeout: 120000
- stopApp
- launchApp
- tapOn: Settings
- scrollUntilVisible:
    element: Everything is unlocked
