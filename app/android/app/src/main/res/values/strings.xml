<resources>
    <string name="app_name">Kith</string>
</resources>
