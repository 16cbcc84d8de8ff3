const { version } = require('./package.json');

const APPLICATION_ID = 'com.shopbell.app';
const BRAND_COLOR = '#2F54EB';
const MICROPHONE_PERMISSION = 'Shopbell uses the microphone for calls and your voicemail greeting.';
const CAMERA_PERMISSION = 'Shopbell uses the camera to take pictures that you text to customers.';

/**
 * The Expo configuration that the production entry and the dev entries share.
 *
 * @param {string} assetDirectory The path of assets/ from the entry's directory.
 * @returns {import('expo/config').ExpoConfig}
 */
exports.buildBaseConfig = (assetDirectory) => ({
  name: 'Shopbell',
  slug: 'shopbell',
  version,
  // Google redirects a sign-in to the scheme that equals the application ID.
  scheme: ['shopbell', APPLICATION_ID],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy cached conversations off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
      monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
    },
    // For the proximity sensor and the headless decline task.
    permissions: ['android.permission.WAKE_LOCK'],
    // Libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    // Android's Telecom library needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-callkit-telecom',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        // In seconds. They match the server, because a phone without a connection gets no end event.
        incomingCallTimeout: 25,
        outgoingCallTimeout: 105,
        androidEventReceiver: 'com.shopbell.calldecline.CallEventReceiver',
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Shopbell shows your contacts so you can pick customers to import.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Shopbell lets you pick pictures to text to customers.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: `${assetDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
});
