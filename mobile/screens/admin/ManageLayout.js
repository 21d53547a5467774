import { isAdmin } from '@scanstead/core/roles.js';
import { Redirect, Stack } from 'expo-router';
import { useAccount } from '../../contexts/PhoneContext.js';

export function ManageLayout() {
  const mayManage = useAccount(({ user }) => user !== null && isAdmin(user));
  if (!mayManage) return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
