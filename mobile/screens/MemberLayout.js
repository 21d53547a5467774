import { Stack } from 'expo-router';
import { KioskGate } from '../components/kiosk/KioskGate.js';
import { showNotice } from '../components/Notices.js';
import { openQuestions } from '../components/questions/openQuestions.js';
import { useAccount } from '../contexts/PhoneContext.js';
import { useKioskUpdates } from '../hooks/kiosk/useKiosk.js';
import { useResume } from '../hooks/useResume.js';
import { strings } from '../locales/index.js';

export function MemberLayout() {
  // These screens all read the user, so they go at once on sign-out, ahead of the router's redirect.
  const isSignedIn = useAccount(({ user }) => user !== null);
  useResume({
    onPhotoRecovered: openQuestions,
    onPhotoLost: () => showNotice(strings.questions.photo.failed, 'bad'),
  });
  useKioskUpdates();
  if (!isSignedIn) return null;

  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={behindKioskGate}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

function behindKioskGate({ route, children }) {
  return <KioskGate route={route}>{children}</KioskGate>;
}
