<resources>
    <!-- Android 12 and later draw the launch screen from the adaptive icon and this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
