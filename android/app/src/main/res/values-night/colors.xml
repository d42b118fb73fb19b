<resources>
    <color name="page">#000000</color>
    <color name="accent">#30D158</color>
</resources>
