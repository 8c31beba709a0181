<!-- The paw of the app's icon. Android draws only the shape of a notification's icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:fillType="evenOdd"
    android:pathData="M1.4,10.2a2.3,3 0,1 0,4.6 0a2.3,3 0,1 0,-4.6 0z M6.4,5.2a2.4,3.2 0,1 0,4.8 0a2.4,3.2 0,1 0,-4.8 0z M12.8,5.2a2.4,3.2 0,1 0,4.8 0a2.4,3.2 0,1 0,-4.8 0z M18,10.2a2.3,3 0,1 0,4.6 0a2.3,3 0,1 0,-4.6 0z M5.4,16.3a6.6,5.7 0,1 0,13.2 0a6.6,5.7 0,1 0,-13.2 0z M8.3,16.9l2.9,2.9l4.9,-5.3l-1.3,-1.2l-3.6,3.9l-1.6,-1.6z" />
</vector>
