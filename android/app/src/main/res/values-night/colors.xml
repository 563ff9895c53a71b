<resources>
    <color name="background">#0E111A</color>
    <color name="primary">#9DB0FF</color>
</resources>
