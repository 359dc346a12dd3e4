<resources>
    <string name="app_name">Rekan</string>
</resources>
