<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F6F7FB</color>
    <color name="app_primary">#C9480A</color>
    <color name="icon_background">#FFFFFF</color>
    <color name="mark_orange">#F26A21</color>
    <color name="mark_teal">#0F8B8D</color>
    <color name="mark_point">#15171D</color>
</resources>
