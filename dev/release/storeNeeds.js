import { captures } from './nativeProjects.js';

/** Apple refuses an upload that links the code for one of these, and gives no sentence for it. */
export const PURPOSE_KEYS = [
  'NFCReaderUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** How Expo's plugins start a sentence that they were not given. It names no purpose. */
const STOCK_SENTENCE = 'Allow $(PRODUCT_NAME)';
/** AsyncStorage is in `database`. SQLite and the photos are in `file`. */
const ANDROID_DATA_FOLDERS = ['database', 'file'];

/** Names what the native projects lack for the stores, and for the newest iOS and Android. */
export function findMissingStoreNeeds(projects) {
  return [...sceneProblems(projects), ...purposeProblems(projects), ...transferProblems(projects)];
}

function sceneProblems({ ios }) {
  const hasManifest = /UIApplicationSceneManifest.*ExpoAppSceneDelegate/s.test(ios('Info.plist'));
  const servesScenes = ios('AppDelegate.swift').includes('ExpoReactNativeFactoryProvider');
  if (hasManifest && servesScenes) return [];
  return ['The iOS app has no scene manifest or delegate. Built with Xcode 27, it dies at launch.'];
}

function purposeProblems({ ios }) {
  const lacksSentence = (key) => {
    const entry = new RegExp(`<key>${key}</key>\\s*<string>(.+?)</string>`, 'g');
    const [sentence] = captures(ios('Info.plist'), entry);
    return !sentence || sentence.startsWith(STOCK_SENTENCE);
  };
  return PURPOSE_KEYS.filter(lacksSentence).map((key) => `The iOS app gives no purpose in ${key}.`);
}

function transferProblems({ android }) {
  const [name] = captures(android('AndroidManifest.xml'), /dataExtractionRules="@(xml\/\w+)"/g);
  const rules = name ? android(`res/${name}.xml`) : '';
  const [transfer = ''] = captures(rules, /<device-transfer>(.*)<\/device-transfer>/gs);
  const excluded = captures(transfer, /<exclude domain="(\w+)" path="\."/g);
  return ANDROID_DATA_FOLDERS.filter((folder) => !excluded.includes(folder)).map(
    (folder) => `A phone-to-phone transfer copies the Android app's ${folder} folder.`,
  );
}
