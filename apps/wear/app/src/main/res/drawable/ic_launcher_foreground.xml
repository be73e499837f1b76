<?xml version="1.0" encoding="utf-8"?>
<!-- The phone app's assets/source/adaptive-icon.svg, in flat colours. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:scaleX="0.7" android:scaleY="0.7" android:translateX="512" android:translateY="512">
        <path android:fillColor="#3B74B5" android:pathData="M-400,0a400,400 0 1,0 800,0a400,400 0 1,0 -800,0z" />
        <path android:fillColor="#F5F5F4" android:pathData="M-304,0a304,304 0 1,0 608,0a304,304 0 1,0 -608,0z" />
        <path android:fillColor="#D94A43" android:pathData="M-208,0a208,208 0 1,0 416,0a208,208 0 1,0 -416,0z" />
        <path android:fillColor="#F5F5F4" android:pathData="M-96,0a96,96 0 1,0 192,0a96,96 0 1,0 -192,0z" />
        <group
            android:rotation="-45"
            android:scaleX="0.88"
            android:scaleY="0.88"
            android:translateX="128"
            android:translateY="-128">
            <path android:fillColor="#6B645F" android:pathData="M-192,0a192,192 0 1,0 384,0a192,192 0 1,0 -384,0z" />
            <path android:fillColor="#C2BDB8" android:pathData="M-174,0a174,174 0 1,0 348,0a174,174 0 1,0 -348,0z" />
            <path android:fillColor="#FBBF24" android:pathData="M-122,0a122,122 0 1,0 244,0a122,122 0 1,0 -244,0z" />
            <path android:fillColor="#B45309" android:pathData="M-67,-19h124a27,27 0 0,1 0,54h-124a27,27 0 0,1 0,-54z" />
            <path android:fillColor="#FEF3C7" android:pathData="M-63,-28h126a25,25 0 0,1 0,50h-126a25,25 0 0,1 0,-50z" />
        </group>
    </group>
</vector>
