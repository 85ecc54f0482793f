<resources>
    <string name="app_name">Daybird</string>
</resources>
