<resources>
  <color name="iconBackground">#FAF6F0</color>
  <color name="background">#FAF6F0</color>
  <color name="primary">#AD4B21</color>
</resources>
