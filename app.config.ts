import type { ExpoConfig } from 'expo/config';

const BUNDLE_IDENTIFIER = 'app.togs.wardrobe';
const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`;
const BACKGROUND_COLOR = '#FCFAF7';
const DARK_BACKGROUND_COLOR = '#161513';
const ACCENT_COLOR = '#F4C753';

const config: ExpoConfig = {
  name: 'Togs',
  slug: 'togs',
  version: '1.2.0',
  scheme: 'togs',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  // The app selects the scheme itself with Appearance.setColorScheme.
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      // The share sheet's "Save Image" action requires this key.
      NSPhotoLibraryAddUsageDescription: 'Togs saves an outfit picture to your photos when you ask it to.',
      // By default a restored phone would have the images without their records.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withRequiredServerUrls',
    // Mods run in reverse order, so this must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    'expo-background-task',
    // An app built with Xcode 27 crashes at launch without the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Android would mirror the English interface on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Togs uses the camera to photograph your clothes.',
        photosPermission: 'Togs uses the photos that you choose to add clothes to your closet.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Togs uses your approximate location only to get the forecast.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. expo-location links Core Motion, and App Store Connect rejects the upload without this key.
        motionUsagePermission: 'Togs does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 64 }],
    './plugins/withBackupRules',
    ['./plugins/withWidgetAppGroup', { appGroup: APP_GROUP }],
    ['./plugins/withWidgetExtension', { appGroup: APP_GROUP }],
    './plugins/withWidgetReceiver',
  ],
};

export default config;
