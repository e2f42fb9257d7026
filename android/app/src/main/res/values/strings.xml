<resources>
    <string name="app_name">Hinowa</string>
</resources>
