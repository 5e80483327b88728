<resources>
    <string name="app_name">Mouy</string>
</resources>
