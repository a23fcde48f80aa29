<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Several libraries declare INTERNET, so omitting it is not enough. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
