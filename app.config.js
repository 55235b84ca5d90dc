const path = require('node:path');

const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blockedAndroidPermissions');
const permissionPrompts = require('./plugins/permissionPrompts.json');
const withAccentColor = require('./plugins/withAccentColor');
const withLegacyCameraStorage = require('./plugins/withLegacyCameraStorage');
const withoutPushEntitlement = require('./plugins/withoutPushEntitlement');

const APPLICATION_ID = 'com.coldwright.app';
const BUILD_NUMBER = 1;
const DARK_NAVY = '#0A2540';
const NAVY = '#0F4C81';
const SKY_BLUE = '#7CC4FA';

// Android words its own permission prompts.
const locales = Object.fromEntries(
  Object.entries(permissionPrompts).map(([language, prompts]) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: prompts.camera,
        NSPhotoLibraryUsageDescription: prompts.photos,
        NSCalendarsUsageDescription: prompts.calendar,
        NSCalendarsWriteOnlyAccessUsageDescription: prompts.calendar,
      },
    },
  ]),
);

module.exports = ({ projectRoot }) => {
  // dev/phone shares this config from another project root.
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
  const { camera, photos, calendar } = permissionPrompts.en;

  return {
    name: 'Coldwright',
    slug: 'coldwright',
    scheme: 'coldwright',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: NAVY,
    icon: getAssetPath('icon.png'),
    locales,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // The default uploads the database and photos to Google Drive.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-foreground.png'),
        backgroundImage: getAssetPath('adaptive-background.png'),
        monochromeImage: getAssetPath('adaptive-monochrome.png'),
        backgroundColor: DARK_NAVY,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions,
    },
    plugins: [
      [withAccentColor, { light: NAVY, dark: SKY_BLUE }],
      withLegacyCameraStorage,
      withoutPushEntitlement,
      ['expo-notifications', { icon: getAssetPath('notification.png'), color: NAVY }],
      [
        'expo-audio',
        { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-calendar',
        {
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: calendar,
          calendarPermission: calendar,
          remindersPermission: false,
        },
      ],
      [
        'expo-camera',
        { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
      ],
      ['expo-dev-client', { addGeneratedScheme: false }],
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-splash-screen',
        { image: getAssetPath('splash.png'), imageWidth: 200, backgroundColor: DARK_NAVY },
      ],
    ],
  };
};
