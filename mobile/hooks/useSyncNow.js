import { useState } from 'react';
import { usePhone } from '../contexts/PhoneContext.js';
import { syncNow } from '../sync/triggers.js';

/** A sync that the user asks for. `start` resolves to whether it succeeded. */
export function useSyncNow() {
  const phone = usePhone();
  const [busy, setBusy] = useState(false);

  async function start() {
    setBusy(true);
    const succeeded = await syncNow(phone);
    setBusy(false);
    return succeeded;
  }
  return { busy, start };
}
