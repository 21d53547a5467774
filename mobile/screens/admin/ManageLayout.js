import { AfterChangeContext } from '@scanstead/client/admin/calls.js';
import { isAdmin } from '@scanstead/core/common/roles.js';
import { Redirect, Stack } from 'expo-router';
import { useAccount, usePhone } from '../../contexts/PhoneContext.js';
import { syncNow } from '../../sync/triggers.js';

export function ManageLayout() {
  const phone = usePhone();
  const mayManage = useAccount(({ user }) => user !== null && isAdmin(user));
  if (!mayManage) return <Redirect href="/" />;
  return (
    <AfterChangeContext value={() => syncNow(phone)}>
      <Stack screenOptions={{ headerShown: false }} />
    </AfterChangeContext>
  );
}
