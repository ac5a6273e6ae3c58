<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="#CC3E70" android:pathData="M2 24 A22 22 0 1 0 46 24 A22 22 0 1 0 2 24 Z" />
    <group android:translateX="12" android:translateY="12"
        android:scaleX="1" android:scaleY="1">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M12 2 A10 10 0 1 1 7.4 20.9 L2 22 L3.1 16.6 A10 10 0 0 1 12 2 Z M12 17 L7.9 12.9 A2.8 2.8 0 0 1 12 9.1 A2.8 2.8 0 0 1 16.1 12.9 Z" />
    </group>
</vector>
