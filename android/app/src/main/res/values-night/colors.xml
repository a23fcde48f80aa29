<resources>
  <color name="background">#171210</color>
  <color name="primary">#EE9366</color>
</resources>
