import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../tools/expo.js';
import { captures } from './nativeProjects.js';
import { PURPOSE_KEYS } from './storeNeeds.js';

/** Everything that the app may ask for, by what needs it. */
const USED = Object.values({
  scanning: ['CAMERA'],
  tags: ['NFC'],
  place: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  photosUpToAndroid9: ['WRITE_EXTERNAL_STORAGE'],
  soundsAndHaptics: ['MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
  sync: ['INTERNET', 'ACCESS_NETWORK_STATE', 'fetch', 'processing'],
  appStore: PURPOSE_KEYS,
  // The development client's build step takes this one out of a release build.
  findingMetro: ['NSLocalNetworkUsageDescription'],
}).flat();

const read = (path) => readFileSync(path, 'utf8');

/** Names each permission of the native projects that the app does not use. */
export function findUnusedPermissions(projects) {
  const asked = new Set([...androidPermissions(projects), ...iosPermissions(projects)]);
  return [...asked]
    .filter((permission) => !USED.includes(permission))
    .map((permission) => `The app asks for ${permission}, which it does not use.`);
}

/** Android's build merges each library's manifest into the app's, less what the app's removes. */
function androidPermissions({ android }) {
  const packages = Object.keys(JSON.parse(read(join(ROOT, 'package-lock.json'))).packages);
  const ofLibraries = packages
    .map((path) => join(ROOT, path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(read);
  const manifests = [android('AndroidManifest.xml'), ...ofLibraries];
  const tags = captures(manifests.join(), /(<uses-permission[^>]+>)/g);
  const nameIn = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return tags.map(nameIn).filter((name) => !removed.includes(name));
}

function iosPermissions({ ios }) {
  const info = ios('Info.plist');
  const [backgroundModes] = captures(info, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  return [
    ...captures(info, /<key>(\w+UsageDescription)<\/key>/g),
    ...captures(backgroundModes, /<string>(.*?)<\/string>/g),
  ];
}
