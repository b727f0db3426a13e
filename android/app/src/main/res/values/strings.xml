<resources>
    <string name="app_name">Kerbkey</string>
</resources>
