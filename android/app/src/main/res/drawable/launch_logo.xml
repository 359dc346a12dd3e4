<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.js, inside the launch screen's 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path
            android:fillColor="@color/brand"
            android:pathData="M12,0 h24 a12,12 0 0 1 12,12 v24 a12,12 0 0 1 -12,12 h-24 a12,12 0 0 1 -12,-12 v-24 a12,12 0 0 1 12,-12 z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M26.5,18.5 a4.5,4.5 0 1 1 9,0 a4.5,4.5 0 1 1 -9,0 z M22,35 a9,9 0 0 1 18,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M13,16.5 a5.5,5.5 0 1 1 11,0 a5.5,5.5 0 1 1 -11,0 z M8,35 a10.5,10.5 0 0 1 21,0 z" />
    </group>
</vector>
