import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from '../tools/expo.js';

/** Everything that the app may ask for, by what needs it. */
const USED = Object.values({
  scanning: ['CAMERA', 'NSCameraUsageDescription'],
  tags: ['NFC', 'NFCReaderUsageDescription'],
  place: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'NSLocationWhenInUseUsageDescription'],
  photosUpToAndroid9: ['WRITE_EXTERNAL_STORAGE'],
  soundsAndHaptics: ['MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
  sync: ['INTERNET', 'ACCESS_NETWORK_STATE', 'fetch', 'processing'],
  // The development client's build step takes this one out of a release build.
  findingMetro: ['NSLocalNetworkUsageDescription'],
}).flat();

const MOBILE = join(ROOT, 'mobile');
const NOT_COPIED = ['android', 'ios', 'node_modules'].map((name) => join(MOBILE, name));
const read = (path) => readFileSync(path, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, captured]) => captured);

/** Generates the native projects in `folder`, and names each permission that the app does not use. */
export async function findUnusedPermissions(folder, settings) {
  cpSync(MOBILE, folder, { recursive: true, filter: (path) => !NOT_COPIED.includes(path) });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await runExpo(folder, ['prebuild', '--no-install'], settings);

  const asked = new Set([...androidPermissions(folder), ...iosPermissions(folder)]);
  return [...asked]
    .filter((permission) => !USED.includes(permission))
    .map((permission) => `The app asks for ${permission}, which it does not use.`);
}

/** Android's build merges each library's manifest into the app's, less what the app's removes. */
function androidPermissions(folder) {
  const packages = Object.keys(JSON.parse(read(join(ROOT, 'package-lock.json'))).packages);
  const manifests = [
    join(folder, 'android/app/src/main/AndroidManifest.xml'),
    ...packages
      .map((path) => join(ROOT, path, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync),
  ];
  const tags = captures(manifests.map(read).join(), /(<uses-permission[^>]+>)/g);
  const nameIn = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return tags.map(nameIn).filter((name) => !removed.includes(name));
}

function iosPermissions(folder) {
  const ios = join(folder, 'ios');
  const infoFiles = readdirSync(ios).map((name) => join(ios, name, 'Info.plist'));
  const info = read(infoFiles.find(existsSync));
  const [backgroundModes] = captures(info, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  return [
    ...captures(info, /<key>(\w+UsageDescription)<\/key>/g),
    ...captures(backgroundModes, /<string>(.*?)<\/string>/g),
  ];
}
