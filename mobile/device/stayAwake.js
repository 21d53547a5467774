import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let awakeRequests = 0;

/** Android refuses both calls once the app's window is gone, and then there is nothing to do. */
export function stayAwake() {
  awakeRequests += 1;
  const tag = `request-${awakeRequests}`;
  Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => {
    Promise.allSettled([deactivateKeepAwake(tag)]);
  };
}
