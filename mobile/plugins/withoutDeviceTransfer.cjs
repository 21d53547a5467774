const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
/** Each must be named: `root` does not cover the folders that have a name of their own. */
const FOLDERS = ['root', 'file', 'database', 'sharedpref', 'external'];

/**
 * From Android 12 on, `allowBackup: false` no longer stops a phone-to-phone transfer. The new phone
 * would be signed in, and share its device id with the old one. So nothing of the app's is copied.
 */
module.exports = function withoutDeviceTransfer(config) {
  const withRules = withDangerousMod(config, ['android', writeRules]);
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
};

async function writeRules(mod) {
  const nothing = { exclude: FOLDERS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
  });
  return mod;
}
