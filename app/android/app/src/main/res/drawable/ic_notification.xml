<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:translateX="0" android:translateY="0"
        android:scaleX="1" android:scaleY="1">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M12 2 A10 10 0 1 1 7.4 20.9 L2 22 L3.1 16.6 A10 10 0 0 1 12 2 Z M12 17 L7.9 12.9 A2.8 2.8 0 0 1 12 9.1 A2.8 2.8 0 0 1 16.1 12.9 Z" />
    </group>
</vector>
