# Not yet run on a device or an emulator. Clears the app's data.
appId: app.tazzina
name: Log a cup and undo it
---
- launchApp:
    clearState: true
- tapOn: Add your first capsule
- tapOn: Name
- inputText: Ristretto Test
- hideKeyboard
- scrollUntilVisible:
    element: Stock on hand
- tapOn: Stock on hand
- eraseText
- inputText: '10'
- tapOn: Save
- tapOn: Log Ristretto Test, 10 in stock
# The snackbar stays for 5 seconds, so the new stock is asserted on the second cup.
- assertVisible: Ristretto Test logged
- tapOn: Undo
- tapOn: Log Ristretto Test, 10 in stock
- assertVisible: Log Ristretto Test, 9 in stock
- stopApp
- launchApp
- assertVisible: Log Ristretto Test, 9 in stock
