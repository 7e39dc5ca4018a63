<resources>
    <string name="app_name">Kitcall</string>
</resources>
