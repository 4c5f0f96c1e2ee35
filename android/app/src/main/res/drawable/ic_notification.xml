<!-- Generated from assets/icon.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="38"
    android:viewportHeight="38">
    <group android:translateX="-5" android:translateY="-5">
        <path
            android:pathData="M9 16H39"
            android:strokeAlpha="1"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M9 33C13 33 12.5 25 16.5 25S19.5 36 23.5 36 26.5 27 30.5 27 34 33 39 33"
            android:strokeAlpha="0.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
