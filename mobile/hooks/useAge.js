import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanstead/core/common/days.js';
import { usePreferences } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { useNow } from './useNow.js';

const UNITS = [
  { name: 'day', length: DAY_MS },
  { name: 'hour', length: HOUR_MS },
  { name: 'minute', length: MINUTE_MS },
];

/** "5 minutes ago" for a time on the server's clock, kept up to date. Null for no time. */
export function useAge(instant) {
  const now = useNow(MINUTE_MS) + usePreferences(({ clockOffsetMs }) => clockOffsetMs);
  if (!instant) return null;
  const age = now - Date.parse(instant);
  const unit = UNITS.find(({ length }) => age >= length);
  if (!unit) return strings.services.justNow;
  return strings.services.ago(Math.floor(age / unit.length), unit.name);
}
