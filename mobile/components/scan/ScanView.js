import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columns, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import {
  useCameraState,
  useScanService,
  useScanSession,
  useScanState,
} from '../../contexts/ScanSessionContext.js';
import { removeLastCard } from '../../scanning/session/card.js';
import { scanRead } from '../../scanning/session/scanRead.js';
import { captureTypeOf, usesCamera } from '../../scanning/session/selectors.js';
import { openSheet } from '../../scanning/session/sheets.js';
import { KioskWelcome } from '../kiosk/KioskWelcome.js';
import { UseCasePanel } from '../useCases/UseCasePanel.js';
import { AimOverlay } from './AimOverlay.js';
import { CameraBanner } from './CameraBanner.js';
import { ManyCodes } from './ManyCodes.js';
import { ReaderState } from './ReaderState.js';
import { ScanDock } from './ScanDock.js';
import { ScannerInput } from './ScannerInput.js';
import { ScanPrompt } from './ScanPrompt.js';
import { ScanSheet } from './ScanSheet.js';
import { ScanTopBar } from './ScanTopBar.js';
import { StatusPills } from './StatusPills.js';
import { Viewfinder } from './Viewfinder.js';
import { WindowShapes } from './WindowShapes.js';

const SHEETS_WITH_A_FIELD = ['text', 'find'];

/** The layout of Scan. Each part reads what it shows from the scan session. */
export function ScanView() {
  const session = useScanSession();
  const service = useScanService();
  const inFront = useScanState((state) => state.inFront);
  const captureType = useScanState(captureTypeOf);
  const needsCamera = useScanState(usesCamera);
  const cameraProblem = useCameraState(({ status }) => status.problem);
  const [torch, setTorch] = useState(false);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {inFront ? <StatusBar style="light" /> : null}
      <Viewfinder
        on={inFront && needsCamera}
        service={service}
        camera={session.camera}
        liveReader={session.liveReader}
        torch={torch}
        readsText={captureType === 'ocr'}
        style={[styles.viewfinder, service.kiosk && styles.withoutDock]}
      >
        <AimOverlay />
        <View style={[styles.stack, styles.edges, { marginTop: insets.top }]}>
          <ScanTopBar torch={torch} onTorch={setTorch} />
          <StatusPills />
          <View style={[styles.stack, columns.overCamera]}>
            <CameraBanner
              problem={cameraProblem}
              onAskPin={() => openSheet(session, { kind: 'pinForSystemSettings' })}
            />
            <KeyboardScanner />
            {service.kiosk ? <KioskWelcome /> : null}
            <View style={styles.middle}>{needsCamera ? <WindowShapes /> : <ReaderState />}</View>
            <ScanPrompt />
            <UseCasePanel />
          </View>
        </View>
      </Viewfinder>
      {service.kiosk ? null : <ScanDock />}
      <ManyCodes />
      <ScanSheet />
    </View>
  );
}

function KeyboardScanner() {
  const session = useScanSession();
  const service = useScanService();
  const inFront = useScanState((state) => state.inFront);
  const sheetKind = useScanState(({ sheet }) => sheet?.kind);
  if (!inFront || SHEETS_WITH_A_FIELD.includes(sheetKind)) return null;
  return (
    <ScannerInput
      service={service}
      onRead={(read) => scanRead(session, read)}
      onWaiting={() => removeLastCard(session)}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overCamera.ground },
  viewfinder: { flex: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  withoutDock: { borderRadius: 0 },
  stack: { flex: 1, gap: spacing.gap, pointerEvents: 'box-none' },
  edges: { padding: spacing.betweenSections },
  middle: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
});
