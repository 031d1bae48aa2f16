<resources>
    <string name="app_name">Oriai</string>
</resources>
