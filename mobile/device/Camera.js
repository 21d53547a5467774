import { liveTypesFor } from '@scanstead/core/symbologies.js';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { readsOfEvent } from './cameraEvents.js';
import { takeStill } from './takeStill.js';

/**
 * The back camera, filling its parent and running while it is mounted.
 *
 * `onStatus` gets `{ problem }`, which is denied, failed or null, and once the camera runs also
 * `takeStill`. `onReads` gets the reads of each frame, with their boxes in the view.
 */
export function Camera({ symbologies, torch, zoom, onStatus, onReads }) {
  const viewRef = useRef(null);
  const permission = usePermission();
  const [startup, setStartup] = useState('starting');
  const state = permission === 'denied' ? permission : startup;

  useEffect(() => {
    if (state === 'running') onStatus({ takeStill: () => takeStill(viewRef.current) });
    else if (state !== 'starting') onStatus({ problem: state });
    return () => onStatus({});
  }, [state, onStatus]);

  if (permission !== 'granted') return null;
  const barcodeTypes = liveTypesFor(symbologies);
  // Android takes new types only on a new view, and restarts the camera if the listener is removed.
  return (
    <CameraView
      key={barcodeTypes.join()}
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      zoom={zoom}
      animateShutter={false}
      barcodeScannerSettings={{ barcodeTypes }}
      onBarcodeScanned={(event) => onReads(readsOfEvent(event, symbologies))}
      onCameraReady={() => setStartup('running')}
      onMountError={() => setStartup('failed')}
    />
  );
}

/** Asks once, and looks again on each return to the app, which may be from the system's settings. */
function usePermission() {
  const [permission, , lookAgain] = useCameraPermissions({ request: true });
  useEffect(() => {
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') lookAgain();
    });
    return () => returns.remove();
  }, [lookAgain]);
  return permission?.status;
}
