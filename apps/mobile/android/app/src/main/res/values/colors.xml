<resources>
    <color name="accent">#0369A1</color>
    <color name="background">#F6F8F8</color>
    <color name="icon_background">#0369A1</color>
</resources>
