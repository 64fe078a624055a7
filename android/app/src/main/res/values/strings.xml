<resources>
    <string name="app_name">Whistlestop</string>
</resources>
