import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

/** An older fix may be from the last place that the operator stood in. */
const FRESH_MS = 60_000;
const OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 5_000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const location = {
  /**
   * Gives `listener` each `{ lat, lng, accuracyM }`, and null when location is denied, is off or has
   * gone stale. `onError` gets the reason if watching cannot start. Returns a function that stops it.
   */
  watch(listener, onError) {
    let isStopped = false;
    let isFirstFix = true;
    let staleness = null;

    function report(place) {
      clearTimeout(staleness);
      if (isStopped) return;
      listener(place);
      if (place) staleness = setTimeout(() => report(null), FRESH_MS);
    }

    // Only the first fix can be a remembered one, so the rest do not depend on the phone's clock.
    function onFix({ coords, timestamp }) {
      const isRemembered = isFirstFix && Date.now() - timestamp > FRESH_MS;
      isFirstFix = false;
      if (isRemembered) return;
      report({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy });
    }

    const subscribing = subscribe(onFix, () => report(null), onError);
    return () => {
      isStopped = true;
      clearTimeout(staleness);
      subscribing.then((subscription) => subscription?.remove());
    };
  },
};

async function subscribe(onFix, onNone, onError) {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (granted) return await watchPositionAsync(OPTIONS, onFix, onNone);
    onNone();
  } catch (error) {
    onNone();
    onError?.(error);
  }
  return null;
}
