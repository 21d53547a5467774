import { useThrottledCallback } from '@mantine/hooks';
import { useState } from 'react';
import { useLocation, useNavigationType, useSearchParams } from 'react-router';

/** Safari refuses to change the address as often as a keyboard scanner types. */
const WRITE_EVERY_MS = 300;

/**
 * Texts that the page's address keeps, so that a reload or a copied link shows the same. Gives
 * `[values, change]`, and `change` takes some of them. They are state as well, because the address
 * follows too late for a field that is being typed in.
 */
export function useAddressState(names) {
  const [params, setParams] = useSearchParams();
  const read = () => Object.fromEntries(names.map((name) => [name, params.get(name) ?? '']));
  const [values, setValues] = useState(read);

  const { key } = useLocation();
  const [seenKey, setSeenKey] = useState(key);
  const isOwnChange = useNavigationType() === 'REPLACE';
  if (key !== seenKey) {
    setSeenKey(key);
    if (!isOwnChange) setValues(read());
  }

  const write = useThrottledCallback((next) => {
    const filled = Object.entries(next).filter(([, value]) => value);
    setParams(filled, { replace: true, preventScrollReset: true });
  }, WRITE_EVERY_MS);

  function change(changes) {
    const next = { ...values, ...changes };
    setValues(next);
    write(next);
  }
  return [values, change];
}
