import brand from './brand/brand.json' with { type: 'json' };

const isDevelopment = process.env.APP_VARIANT === 'development';

const PURPOSES = {
  camera: `${brand.name} uses the camera to read barcodes and printed text, and to take the photos that a scan asks for.`,
  location: `${brand.name} saves where each scan was made, so that your organisation can see it.`,
  nfc: `${brand.name} reads the NFC tags and cards that you hold to the phone.`,
  // The app asks for neither, but libraries link the code, and Apple refuses it without a sentence.
  motion: `${brand.name} can use motion data to tell which way up the phone is held while you scan. It does not track your activity.`,
  photos: `${brand.name} uses a photo only when you attach it to a scan as an answer.`,
};

/** Expo's template and libraries' own manifests ask for these, and the app uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** iOS shows an app a Type 4 tag only if the app names the tag's NDEF application. */
const NDEF_APPLICATION_IDS = ['D2760000850100', 'D2760000850101'];

function serverUrl() {
  const url = process.env.SERVER_URL || brand.serverUrl;
  if (!URL.canParse(url)) {
    throw new Error("Set SERVER_URL, or serverUrl in brand/brand.json, to the server's address.");
  }
  if (!isDevelopment && new URL(url).protocol !== 'https:') {
    throw new Error("A release build's server address must start with https://");
  }
  return url;
}

const plugins = [
  // The router's page of all routes would open from a link, also in a kiosk.
  ['expo-router', { sitemap: false }],
  'expo-background-task',
  './plugins/withKeyboardScanners.cjs',
  './plugins/withoutDeviceTransfer.cjs',
  // Built with Xcode 27, an app without a scene manifest dies at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
  [
    'expo-splash-screen',
    { image: './brand/mark.png', imageWidth: 240, backgroundColor: brand.iconBackground },
  ],
  [
    'expo-camera',
    { cameraPermission: PURPOSES.camera, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: PURPOSES.camera,
      photosPermission: PURPOSES.photos,
      microphonePermission: false,
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PURPOSES.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: PURPOSES.motion,
    },
  ],
  [
    'react-native-nfc-manager',
    {
      nfcPermission: PURPOSES.nfc,
      selectIdentifiers: NDEF_APPLICATION_IDS,
      includeNdefEntitlement: false,
    },
  ],
];

export default ({ config }) => ({
  name: brand.name,
  slug: brand.slug,
  scheme: brand.scheme,
  version: config.version,
  icon: './brand/icon.png',
  platforms: ['ios', 'android'],
  // For phones. An iPad turns all four ways, and RootLayout lets an Android tablet do so.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: brand.iosBundleIdentifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: brand.androidPackage,
    // A backup would carry the token and the downloaded databases off the phone.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './brand/mark.png',
      monochromeImage: './brand/mark.png',
      backgroundColor: brand.iconBackground,
    },
  },
  plugins,
  extra: { serverUrl: serverUrl() },
});
