<resources>
    <color name="background">#F6F4EF</color>
    <color name="primary">#2643C9</color>
    <color name="ic_launcher_background">#2643C9</color>
</resources>
