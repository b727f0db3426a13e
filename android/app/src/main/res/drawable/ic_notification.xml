<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="4"
        android:translateY="4">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M31.8,47.58 L72.07,7.31 A4.51,4.51 0 0 1 78.47,7.31 L98.44,27.29 A3.38,3.38 0 0 1 98.44,32.08 L93.65,36.88 A3.38,3.38 0 0 1 88.85,36.88 L81.66,29.69 L77.67,33.68 L81.66,37.68 A3.38,3.38 0 0 1 81.66,42.47 L77.67,46.46 A3.38,3.38 0 0 1 72.87,46.46 L68.88,42.47 L47.78,63.56 A23.72,23.72 0 1 1 31.8,47.58 Z M18.22,63.56 A9.54,9.54 0 0 0 31.8,77.15 A9.54,9.54 0 0 0 18.22,63.56 Z M40.75,51.1 L45.55,46.31 A2.48,2.48 0 0 1 49.06,49.82 L44.27,54.61 A2.48,2.48 0 0 1 40.75,51.1 Z M54.34,37.52 L59.13,32.72 A2.48,2.48 0 0 1 62.65,36.24 L57.85,41.03 A2.48,2.48 0 0 1 54.34,37.52 Z M67.92,23.93 L72.71,19.14 A2.48,2.48 0 0 1 76.23,22.65 L71.43,27.45 A2.48,2.48 0 0 1 67.92,23.93 Z" />
    </group>
</vector>
