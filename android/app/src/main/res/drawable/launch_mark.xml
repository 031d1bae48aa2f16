<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="200dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M31,41 C46,41 47,54 65,54"
        android:strokeColor="@color/mark_orange"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M31,67 C46,67 47,54 65,54"
        android:strokeColor="@color/mark_teal"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:fillColor="@color/mark_point"
        android:fillType="evenOdd"
        android:pathData="M64,54 A8,8 0 1 1 80,54 A8,8 0 1 1 64,54 Z M67.82,55.08 L70.22,57.48 A1.1,1.1 0 0 0 71.78,57.48 L76.38,52.68 A1.1,1.1 0 0 0 74.82,51.12 L70.98,55.12 L69.38,53.52 A1.1,1.1 0 0 0 67.82,55.08 Z" />
</vector>
