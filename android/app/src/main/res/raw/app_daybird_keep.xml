<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript names these resources, so a resource shrinker sees no use of them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/timer_*,@drawable/ic_notification" />
