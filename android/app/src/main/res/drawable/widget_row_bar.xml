<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/app_accent" />
    <corners android:radius="2dp" />
</shape>
