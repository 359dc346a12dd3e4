<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.js, inside an adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M26.5,18.5 a4.5,4.5 0 1 1 9,0 a4.5,4.5 0 1 1 -9,0 z M22,35 a9,9 0 0 1 18,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M13,16.5 a5.5,5.5 0 1 1 11,0 a5.5,5.5 0 1 1 -11,0 z M8,35 a10.5,10.5 0 0 1 21,0 z" />
    </group>
</vector>
