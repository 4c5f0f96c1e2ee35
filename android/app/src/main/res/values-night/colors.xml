<resources>
    <color name="accent">#B9A2FC</color>
    <color name="screen_background">#12141F</color>
</resources>
