import { useEffect, useState } from 'react';
import { openPhone } from '../state/openPhone.js';

export function useOpenedPhone(device) {
  const [phone, setPhone] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) openPhone(device).then(setPhone, () => setHasFailed(true));
  }, [device, hasFailed]);

  return { phone, hasFailed, retry: () => setHasFailed(false) };
}
