<resources>
    <color name="icon_background">#0D1117</color>
    <color name="page">#F5F5F7</color>
    <color name="accent">#1A7F37</color>
</resources>
