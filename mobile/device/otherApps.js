import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export const otherApps = {
  copyText: setStringAsync,
  openSystemSettings: () => Linking.openSettings(),

  /** Shows the page over the app. Rejects on an Android phone with no browser. */
  openWebPage: (url) => openBrowserAsync(url),

  /** Rejects on a phone with no maps app. */
  showOnMap({ lat, lng }) {
    const point = `${lat},${lng}`;
    const onIos = `maps://?ll=${point}&q=${point}`;
    return Linking.openURL(Platform.OS === 'ios' ? onIos : `geo:${point}?q=${point}`);
  },
};
