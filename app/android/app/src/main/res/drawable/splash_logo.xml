<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <path android:fillColor="#CC3E70" android:pathData="M92 144 A52 52 0 1 0 196 144 A52 52 0 1 0 92 144 Z" />
    <group android:translateX="114" android:translateY="114"
        android:scaleX="2.5" android:scaleY="2.5">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M12 2 A10 10 0 1 1 7.4 20.9 L2 22 L3.1 16.6 A10 10 0 0 1 12 2 Z M12 17 L7.9 12.9 A2.8 2.8 0 0 1 12 9.1 A2.8 2.8 0 0 1 16.1 12.9 Z" />
    </group>
</vector>
