import { z } from 'zod';
import { idSchema, orNull } from './common.js';
import { withDays } from './page.js';

export const exportSchema = withDays(z.object({ serviceId: orNull(idSchema) }));

export function exportFileName({ from, to }) {
  const words = ['scans', from && `from-${from}`, to && `to-${to}`];
  return `${words.filter(Boolean).join('-')}.csv`;
}
