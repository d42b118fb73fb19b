<resources>
    <string name="app_name">Paguro</string>
</resources>
