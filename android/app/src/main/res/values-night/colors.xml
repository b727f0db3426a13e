<resources>
    <color name="brand_text">#34D399</color>
    <color name="page">#0B1220</color>
</resources>
