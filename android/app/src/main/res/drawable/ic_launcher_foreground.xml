<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M32 42v-4a6 6 0 0 1 6-6h4M66 32h4a6 6 0 0 1 6 6v4M76 66v4a6 6 0 0 1-6 6h-4M42 76h-4a6 6 0 0 1-6-6v-4"
        android:strokeColor="#6DB1FF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.6" />
    <path
        android:pathData="M43 47h22a3 3 0 0 1 3 3v13a3 3 0 0 1-3 3H43a3 3 0 0 1-3-3V50a3 3 0 0 1 3-3zM48.5 66V44a3 3 0 0 1 3-3h5a3 3 0 0 1 3 3v22"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.6" />
</vector>
