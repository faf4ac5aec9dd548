const withAndroidSourceFile = require("./withAndroidSourceFile");

// android.blockedPermissions also applies to debug builds, which need INTERNET to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

module.exports = function withAndroidOfflineRelease(config) {
  return withAndroidSourceFile(config, { relativePath: "release/AndroidManifest.xml", contents: RELEASE_MANIFEST });
};
