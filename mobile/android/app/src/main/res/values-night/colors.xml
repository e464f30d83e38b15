<resources>
    <color name="page">#0E1311</color>
    <color name="accent">#4FCB8D</color>
</resources>
