<resources>
    <color name="bootsplash_background">#1668cf</color>
    <color name="accent">#0B63CE</color>
    <color name="icon_background">#16191F</color>
</resources>
