<resources>
    <string name="app_name">Kikir</string>
</resources>
