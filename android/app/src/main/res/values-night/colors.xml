<resources>
    <color name="app_background">#17181b</color>
    <color name="app_text_secondary">#a6abb5</color>
    <color name="app_accent">#3fd6cc</color>
</resources>
