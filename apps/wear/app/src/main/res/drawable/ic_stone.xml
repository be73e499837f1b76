<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6.5,11H17.5a4.5,4.5 0 0,1 0,9H6.5a4.5,4.5 0 0,1 0,-9zM2,15.5H22M8,11V8a3,3 0 0,1 3,-3H17"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
