<resources>
    <string name="app_name">Tideover</string>
</resources>
