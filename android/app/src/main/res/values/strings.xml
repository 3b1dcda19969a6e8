<resources>
    <string name="app_name">Turas</string>
</resources>
