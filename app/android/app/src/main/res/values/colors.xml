<resources>
    <color name="brand">#CC3E70</color>
    <color name="page">#FFFFFF</color>
</resources>
