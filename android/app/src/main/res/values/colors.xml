<resources>
    <color name="page">#eef2f0</color>
    <color name="accent">#0a7a54</color>
    <color name="icon_background">#0a7a54</color>
</resources>
