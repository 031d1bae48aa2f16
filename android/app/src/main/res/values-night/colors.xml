<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0F1115</color>
    <color name="app_primary">#FF8540</color>
    <color name="mark_orange">#FF8540</color>
    <color name="mark_teal">#5CD0D2</color>
    <color name="mark_point">#F2F3F6</color>
</resources>
