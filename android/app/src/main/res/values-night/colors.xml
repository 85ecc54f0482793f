<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#121212</color>
</resources>
