<resources>
    <color name="brand">#0A6A4B</color>
    <color name="brand_text">#0A6A4B</color>
    <color name="page">#FFFFFF</color>
</resources>
