<resources>
    <color name="app_background">#0d1415</color>
    <color name="app_primary">#46dccb</color>
</resources>
