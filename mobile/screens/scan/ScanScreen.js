import { useLocalSearchParams } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { EmptyState, LoadingState } from '../../components/EmptyState.js';
import { openQuestions } from '../../components/questions/openQuestions.js';
import { ScanView } from '../../components/scan/ScanView.js';
import { Screen } from '../../components/Screen.js';
import { PaletteProvider } from '../../contexts/PaletteContext.js';
import { useAccount, useAssignedService, useNeedsUpdate } from '../../contexts/PhoneContext.js';
import { ScanSessionContext } from '../../contexts/ScanSessionContext.js';
import { returnToScan, useKioskLock } from '../../hooks/kiosk/useKiosk.js';
import { useNewScanSession } from '../../hooks/scan/useNewScanSession.js';
import { strings } from '../../locales/index.js';

export function ScanScreen() {
  const { serviceId } = useLocalSearchParams();
  const service = useAssignedService(serviceId);
  const hasServices = useAccount(({ services }) => services !== null);
  const why = useNeedsUpdate(serviceId) ? strings.services.needsUpdate : strings.scan.unavailable;

  if (service) return <Scanner key={service.id} service={service} />;
  return (
    <Screen title={strings.scan.title}>
      {hasServices ? <EmptyState icon="scan-outline" {...why} /> : <LoadingState />}
    </Screen>
  );
}

function Scanner({ service }) {
  const session = useNewScanSession(service, {
    speak: (words) => AccessibilityInfo.announceForAccessibility(words),
    openQuestions,
    bringToFront: () => returnToScan(service.id),
  });
  useKioskLock(service);

  return (
    <ScanSessionContext value={session}>
      <PaletteProvider scheme="dark">
        <ScanView />
      </PaletteProvider>
    </ScanSessionContext>
  );
}
