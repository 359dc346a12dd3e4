<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.js. src/device/notifications.js refers to it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M26.5,18.5 a4.5,4.5 0 1 1 9,0 a4.5,4.5 0 1 1 -9,0 z M22,35 a9,9 0 0 1 18,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M13,16.5 a5.5,5.5 0 1 1 11,0 a5.5,5.5 0 1 1 -11,0 z M8,35 a10.5,10.5 0 0 1 21,0 z" />
    </group>
</vector>
