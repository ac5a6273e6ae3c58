<resources>
    <color name="page">#0A0A0A</color>
</resources>
