<resources>
  <color name="splashscreen_background">#0a0a0f</color>
  <color name="iconBackground">#10b981</color>
  <color name="colorPrimary">#10b981</color>
  <color name="activityBackground">#0a0a0f</color>
</resources>