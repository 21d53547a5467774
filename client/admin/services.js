import { findUse, USES } from '@scanstead/core/uses/index.js';
import { VALIDATION_LABELS } from '../labels.js';
import { UNCACHED, useChange, useRead } from './calls.js';

export const GALLERY = [
  {
    id: 'blank',
    title: 'Blank',
    summary: 'Check codes against a list, a pattern or your own server, or just record them.',
  },
  ...USES,
];

/** Archived ones too, after the others. */
export function useServices() {
  return useRead('/services', {
    params: { withArchived: true },
    select: ({ services }) => [...services].sort((one, other) => one.archived - other.archived),
  });
}

export function useActiveServices() {
  return useRead('/services', { select: ({ services }) => services });
}

export function useService(id) {
  return useRead(`/services/${id}`, UNCACHED);
}

/** Archives the service, or restores an archived one. */
export function useArchiving({ id, archived }) {
  return useChange((api) => api.patch(`/services/${id}`, { archived: !archived }));
}

/** "Ticket checks · Check a database" */
export function serviceKind(service) {
  return [findUse(service)?.title, VALIDATION_LABELS[service.validation]]
    .filter(Boolean)
    .join(' · ');
}
