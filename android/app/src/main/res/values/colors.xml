<resources>
    <color name="accent">#5B21B6</color>
    <color name="icon_background">#7C3AED</color>
    <color name="screen_background">#F5F7FA</color>
</resources>
