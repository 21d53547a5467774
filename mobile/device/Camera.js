import { liveTypesFor } from '@scanstead/core/barcodes/symbologies.js';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { readsOfEvent } from './cameraEvents.js';
import { takeStill } from './takeStill.js';
import { watchTurning } from './watchTurning.js';

/**
 * `zoom` for about 1, 2 and 3 times. Of a camera's greatest magnification M, Android gives zoom × M
 * (M is 4 to 10 on most) and iOS gives M to the power of zoom (M is 16 to 190).
 */
const ZOOM_BY_STEP = Platform.OS === 'ios' ? [0, 0.15, 0.25] : [0, 0.35, 0.5];
/** How iOS says that it restarted a running camera. It sends no second `onCameraReady`. */
const RESET_MESSAGE = 'Camera session was reset';

/**
 * The camera, filling a parent of the size `view` and running while it is mounted.
 *
 * `onStatus` gets `{ takeStill }` while the camera runs, `{ problem }` if it is denied or failed, and
 * otherwise `{}`. `onReads` gets the reads of each frame, with their boxes in the view.
 */
export function Camera(props) {
  const { facing, symbologies, onStatus } = props;
  const permission = usePermission();
  const [restarts, restart] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (permission !== 'denied') return undefined;
    onStatus({ problem: 'denied' });
    return () => onStatus({});
  }, [permission, onStatus]);

  if (permission !== 'granted') return null;
  // Android takes new barcode types only on a new view.
  const key = [restarts, facing, ...liveTypesFor(symbologies)].join();
  return <AllowedCamera key={key} {...props} onRestart={restart} />;
}

function AllowedCamera(props) {
  const { view, facing, symbologies, torch, zoomStep, onStatus, onReads, onRestart } = props;
  const viewRef = useRef(null);
  const isTurnedRef = useRef(false);
  const [startup, setStartup] = useState('starting');

  useEffect(() => {
    if (startup === 'running') onStatus({ takeStill: () => takeStill(viewRef.current) });
    if (startup === 'failed') onStatus({ problem: 'failed' });
    return () => onStatus({});
  }, [startup, onStatus]);

  useEffect(
    () =>
      watchTurning((isTurned) => {
        isTurnedRef.current = isTurned;
      }),
    [],
  );

  // Another app may have let go of the camera meanwhile.
  useOnReturnToApp(() => {
    if (startup === 'failed') onRestart();
  });

  function onBarcodeScanned(event) {
    onReads(readsOfEvent(event, { symbologies, view, facing, isTurned: isTurnedRef.current }));
  }

  // Android restarts the camera if `onBarcodeScanned` is removed, so it always listens.
  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={torch}
      zoom={ZOOM_BY_STEP[zoomStep]}
      animateShutter={false}
      barcodeScannerSettings={{ barcodeTypes: liveTypesFor(symbologies) }}
      onBarcodeScanned={onBarcodeScanned}
      onCameraReady={() => setStartup('running')}
      onMountError={({ message }) =>
        message === RESET_MESSAGE ? onRestart() : setStartup('failed')
      }
    />
  );
}

/** Asks once, and looks again on each return to the app, which may be from the system's settings. */
function usePermission() {
  const [permission, , lookAgain] = useCameraPermissions({ request: true });
  useOnReturnToApp(lookAgain);
  return permission?.status;
}

function useOnReturnToApp(action) {
  const onReturn = useEffectEvent(action);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
    });
    return () => changes.remove();
  }, []);
}
