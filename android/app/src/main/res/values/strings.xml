<resources>
  <string name="app_name">Wareboard</string>
</resources>