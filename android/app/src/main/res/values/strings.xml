<resources>
    <string name="app_name">Joulekit</string>
</resources>
