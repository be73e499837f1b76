<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M9.7,5.2L10.1,2.4L13.9,2.4L14.3,5.2L16.7,6.6L19.4,5.6L21.3,8.8L19.1,10.6L19.1,13.4L21.3,15.2L19.4,18.4L16.7,17.4L14.3,18.8L13.9,21.6L10.1,21.6L9.7,18.8L7.3,17.4L4.6,18.4L2.7,15.2L4.9,13.4L4.9,10.6L2.7,8.8L4.6,5.6L7.3,6.6zM9.25,12a2.75,2.75 0 1,0 5.5,0a2.75,2.75 0 1,0 -5.5,0z"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
