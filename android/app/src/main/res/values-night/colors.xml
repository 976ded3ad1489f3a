<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#1C1712</color>
  <color name="primary">#D1AE92</color>
</resources>
