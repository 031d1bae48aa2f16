<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Declared by the main manifest, for Metro, and by react-native-blob-util. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
