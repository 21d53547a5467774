import { z } from 'zod';
import { scanFiltersSchema } from './review.js';

export const TABLE_MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const tableFormatSchema = z.enum(['csv', 'xlsx'], 'Choose csv or xlsx.').default('csv');

export const exportSchema = scanFiltersSchema.safeExtend({ format: tableFormatSchema });

/** The export's file name, without its extension. */
export function exportName({ from, to }) {
  return ['scans', from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-');
}

export function exportFileName(wanted) {
  return `${exportName(wanted)}.${wanted.format}`;
}
