<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M42.5,29h23a5.5,5.5 0 0 1 5.5,5.5v39a5.5,5.5 0 0 1 -5.5,5.5h-23a5.5,5.5 0 0 1 -5.5,-5.5v-39a5.5,5.5 0 0 1 5.5,-5.5z" />
    <path android:fillColor="#312E81" android:pathData="M43.4,33h15a3,3 0 0 1 3,3v27a3,3 0 0 1 -3,3h-15a3,3 0 0 1 -3,-3v-27a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#312E81" android:pathData="M42.4,69h17a2,2 0 0 1 2,2v2a2,2 0 0 1 -2,2h-17a2,2 0 0 1 -2,-2v-2a2,2 0 0 1 2,-2z" />
    <path android:fillColor="#312E81" android:pathData="M64.8,34.4h2a1,1 0 0 1 1,1v4a1,1 0 0 1 -1,1h-2a1,1 0 0 1 -1,-1v-4a1,1 0 0 1 1,-1z" />
    <path android:fillColor="#312E81" android:pathData="M65.8,43h0a1.2,1.2 0 0 1 1.2,1.2v0a1.2,1.2 0 0 1 -1.2,1.2h-0a1.2,1.2 0 0 1 -1.2,-1.2v-0a1.2,1.2 0 0 1 1.2,-1.2z" />
    <path android:fillColor="#312E81" android:pathData="M65.8,47h0a1.2,1.2 0 0 1 1.2,1.2v0a1.2,1.2 0 0 1 -1.2,1.2h-0a1.2,1.2 0 0 1 -1.2,-1.2v-0a1.2,1.2 0 0 1 1.2,-1.2z" />
    <path android:fillColor="#312E81" android:pathData="M65.8,51h0a1.2,1.2 0 0 1 1.2,1.2v0a1.2,1.2 0 0 1 -1.2,1.2h-0a1.2,1.2 0 0 1 -1.2,-1.2v-0a1.2,1.2 0 0 1 1.2,-1.2z" />
    <path android:fillColor="#F43F5E" android:pathData="M44.3,36h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#F59E0B" android:pathData="M50.1,36h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#10B981" android:pathData="M55.9,36h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#818CF8" android:pathData="M44.3,45.5h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#F43F5E" android:pathData="M50.1,45.5h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#F59E0B" android:pathData="M55.9,45.5h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#10B981" android:pathData="M44.3,55h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#818CF8" android:pathData="M50.1,55h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#F43F5E" android:pathData="M55.9,55h1.6a1.5,1.5 0 0 1 1.5,1.5v5a1.5,1.5 0 0 1 -1.5,1.5h-1.6a1.5,1.5 0 0 1 -1.5,-1.5v-5a1.5,1.5 0 0 1 1.5,-1.5z" />
</vector>
