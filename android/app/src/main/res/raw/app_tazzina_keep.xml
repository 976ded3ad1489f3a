<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript refers to these resources by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@raw/cup,@drawable/ic_notification" />
