<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Shotstone" parent="@android:style/Theme.DeviceDefault" />

    <style name="Theme.Shotstone.Starting" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@android:color/black</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="postSplashScreenTheme">@style/Theme.Shotstone</item>
    </style>
</resources>
