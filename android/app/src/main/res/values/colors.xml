<resources>
    <color name="app_background">#f5f8f7</color>
    <color name="app_primary">#0b6f6b</color>
    <color name="bootsplash_background">#083d3b</color>
    <color name="ic_launcher_background">#f4c25b</color>
</resources>
