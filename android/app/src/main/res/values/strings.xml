<resources>
    <string name="app_name">Fillrun</string>
</resources>
