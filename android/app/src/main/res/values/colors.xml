<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#FFF8EF</color>
  <color name="primary">#6B4F3A</color>
</resources>
