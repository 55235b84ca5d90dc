const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits the storage permission to Android 9 and earlier. It cannot be blocked, because
 * expo-image-picker refuses to open the camera without it on those versions.
 */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== PERMISSION),
      {
        $: {
          'android:name': PERMISSION,
          'android:maxSdkVersion': ANDROID_9_API_LEVEL,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return modConfig;
  });
};
