<resources>
    <color name="accent">#6DB1FF</color>
</resources>
