import { Stack } from 'expo-router';
import { useAccount } from '../contexts/PhoneContext.js';

export function MemberLayout() {
  // These screens all read the user, so they go at once on sign-out, ahead of the router's redirect.
  const isSignedIn = useAccount(({ user }) => user !== null);
  if (!isSignedIn) return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
