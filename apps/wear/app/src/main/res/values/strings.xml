<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Only the manifest reads this. Every other string is in the core's WatchStrings. -->
    <string name="app_name" translatable="false">Shotstone</string>
</resources>
