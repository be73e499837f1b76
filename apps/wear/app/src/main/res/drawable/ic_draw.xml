<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,12a10,10 0 1,0 20,0a10,10 0 1,0 -20,0zM6,12a6,6 0 1,0 12,0a6,6 0 1,0 -12,0zM10,12a2,2 0 1,0 4,0a2,2 0 1,0 -4,0z"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
