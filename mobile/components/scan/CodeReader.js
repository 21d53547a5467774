import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { columns, spacing } from '../../constants/metrics.js';
import { PaletteProvider } from '../../contexts/PaletteContext.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { useScanSession } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { isRunning } from '../../scanning/camera.js';
import { createSecondaryScan } from '../../scanning/secondaryScan.js';
import { Banner } from '../Banner.js';
import { AimFrame } from './AimFrame.js';
import { AimHint } from './AimHint.js';
import { CameraBanner } from './CameraBanner.js';
import { ScannerInput } from './ScannerInput.js';
import { Viewfinder } from './Viewfinder.js';

/** Reads a code that the service's rules allow, by camera or keyboard scanner, and saves nothing. */
export function CodeReader({ service, onRead }) {
  const phone = usePhone();
  const inFront = useIsFocused();
  // Shared with the Scan screen underneath, so that the code just scanned there is not taken here.
  const recentCodes = useScanSession()?.recentCodes;
  const [secondaryScan] = useState(() =>
    createSecondaryScan(phone, { service, recentCodes, view: Dimensions.get('window') }),
  );
  const { camera, liveReader } = secondaryScan;
  const problem = useStore(secondaryScan.store, (state) => state.problem);
  const { view, status } = useStore(camera.store);
  const cameraRuns = isRunning({ status });

  const onCaught = useEffectEvent(onRead);
  useEffect(() => secondaryScan.listen((read) => onCaught(read)), [secondaryScan]);

  return (
    <PaletteProvider scheme="dark">
      <Viewfinder
        on={inFront}
        service={service}
        camera={camera}
        liveReader={liveReader}
        style={styles.square}
      >
        {cameraRuns ? <AimFrame view={view} codesInView={liveReader.codesInView} /> : null}
        <View style={styles.notes}>
          <CameraBanner problem={status.problem} />
          <Banner tone="warning" message={problem} />
          {inFront ? (
            <ScannerInput autoFocus service={service} onRead={secondaryScan.take} />
          ) : null}
          {cameraRuns ? (
            <AimHint codesInView={liveReader.codesInView} hint={strings.scan.hints.single} />
          ) : null}
        </View>
      </Viewfinder>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  square: { ...columns.dialog, aspectRatio: 1, justifyContent: 'flex-end' },
  notes: { gap: spacing.gap, padding: spacing.betweenSections },
});
