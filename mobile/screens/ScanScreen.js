import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, LoadingState } from '../components/EmptyState.js';
import { AimOverlay } from '../components/scan/AimOverlay.js';
import { CameraBanner } from '../components/scan/CameraBanner.js';
import { ManyCodes } from '../components/scan/ManyCodes.js';
import { ReaderState } from '../components/scan/ReaderState.js';
import { ScanDock } from '../components/scan/ScanDock.js';
import { ScannerInput } from '../components/scan/ScannerInput.js';
import { ScanPrompt } from '../components/scan/ScanPrompt.js';
import { ScanTopBar } from '../components/scan/ScanTopBar.js';
import { StatusPills } from '../components/scan/StatusPills.js';
import { TextEntrySheet } from '../components/scan/TextEntrySheet.js';
import { Viewfinder } from '../components/scan/Viewfinder.js';
import { Screen } from '../components/Screen.js';
import { WorkflowPanel } from '../components/uses/WorkflowPanel.js';
import { spacing } from '../constants/metrics.js';
import { overCamera } from '../constants/overCamera.js';
import { PaletteProvider } from '../contexts/PaletteContext.js';
import { useAccount } from '../contexts/PhoneContext.js';
import { useLens } from '../hooks/useLens.js';
import { useScanner } from '../hooks/useScanner.js';
import { strings } from '../locales/index.js';

export function ScanScreen() {
  const { serviceId } = useLocalSearchParams();
  const services = useAccount((account) => account.services);
  const service = services?.find(({ id }) => id === serviceId);

  if (!service) {
    return (
      <Screen title={strings.scan.title}>
        {services ? (
          <EmptyState icon="scan-outline" {...strings.scan.unavailable} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <PaletteProvider scheme="dark">
      <Scanner key={service.id} service={service} />
    </PaletteProvider>
  );
}

function Scanner({ service }) {
  const scanner = useScanner(service);
  const { inFront, kiosk, workflow, camera, results, many, entry } = scanner;
  const lens = useLens();
  const insets = useSafeAreaInsets();
  const isTyping = Boolean(entry.draft) || workflow.sheet?.kind === 'find';
  const takesKeys = inFront && !isTyping;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {inFront ? <StatusBar style="light" /> : null}
      {takesKeys ? <ScannerInput service={service} onRead={scanner.record} /> : null}
      <Viewfinder
        on={inFront && scanner.usesCamera}
        camera={camera}
        reader={scanner.reader}
        torch={lens.torch}
        zoom={lens.zoom}
        style={styles.viewfinder}
      >
        {camera.running ? <AimOverlay scanner={scanner} /> : null}
        <View style={[styles.overlay, { paddingTop: insets.top + spacing.betweenSections }]}>
          <ScanTopBar service={service} kiosk={kiosk} lens={camera.running ? lens : null} />
          <StatusPills service={service} tally={service.autoNext && !kiosk && results.tally} />
          <CameraBanner problem={camera.problem} />
          <View style={styles.middle}>
            {scanner.usesCamera || results.outcome ? null : <ReaderState scanner={scanner} />}
          </View>
          {many.found ? null : <ScanPrompt scanner={scanner} />}
          <WorkflowPanel
            service={service}
            workflow={workflow}
            onRead={async (read) => results.show(await results.save([read]))}
            onOutcomes={(outcomes) =>
              outcomes.length > 0 ? results.show(outcomes) : results.clear()
            }
          />
        </View>
      </Viewfinder>
      {kiosk ? null : <ScanDock scanner={scanner} />}
      {many.found ? <ManyCodes scanner={scanner} /> : null}
      {entry.draft ? (
        <TextEntrySheet service={service} entry={entry} onRead={scanner.record} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overCamera.ground },
  viewfinder: { flex: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  overlay: {
    flex: 1,
    gap: spacing.gap,
    padding: spacing.betweenSections,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
