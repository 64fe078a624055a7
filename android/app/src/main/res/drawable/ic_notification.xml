<!-- The paths of assets/icon.svg, cropped close for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group
        android:translateX="-10"
        android:translateY="-9">
        <path
            android:pathData="M15.5,23.5 L24.5,50.5 L34,31 L43.5,50.5 L50.4,29.8"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6.4" />
        <path
            android:pathData="M47.3,23.2 a5.3,5.3 0 1,0 10.6,0 a5.3,5.3 0 1,0 -10.6,0 Z"
            android:strokeColor="#ffffff"
            android:strokeWidth="3.8" />
    </group>
</vector>
