<resources>
    <color name="page">#FAFAF8</color>
    <color name="accent">#1F7A52</color>
    <color name="icon_background">#1F7A52</color>
</resources>
