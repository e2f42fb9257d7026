<resources>
    <color name="app_background">#ffffff</color>
    <color name="app_text_secondary">#5c616b</color>
    <color name="app_accent">#087a74</color>
</resources>
