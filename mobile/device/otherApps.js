import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

export const otherApps = {
  copyText: setStringAsync,
  openSystemSettings: () => Linking.openSettings(),

  /** Rejects on a phone with no maps app. */
  showOnMap({ lat, lng }) {
    const point = `${lat},${lng}`;
    const onIos = `maps://?ll=${point}&q=${point}`;
    return Linking.openURL(Platform.OS === 'ios' ? onIos : `geo:${point}?q=${point}`);
  },
};
