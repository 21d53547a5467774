const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth scanner that wakes or sleeps changes Android's "navigation" configuration. Unless the
 * app says that it handles this, Android restarts it, and the operator is thrown out of Scan.
 */
module.exports = function withKeyboardScanners(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
};
