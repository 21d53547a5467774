import { serviceSchema } from '@scanstead/core/schemas/service.js';
import { findUseCase, USE_CASES } from '@scanstead/core/useCases/index.js';
import { z } from 'zod';
import { VALIDATION_LABELS } from '../labels.js';
import { UNCACHED, useChange, useRead } from './calls.js';

export const GALLERY = [
  {
    id: 'blank',
    title: 'Blank',
    summary: 'Check codes against a list, a pattern or your own server, or just record them.',
  },
  ...USE_CASES,
];

/** Leaves out a service that needs a newer app, so that the others can still be managed. */
const servicesReplySchema = z.object({
  services: z.array(serviceSchema.catch(null)).transform((services) => services.filter(Boolean)),
});

/** Archived ones too, after the others. */
export function useServices() {
  return useRead('/services', {
    params: { withArchived: true },
    schema: servicesReplySchema,
    select: ({ services }) => [...services].sort((one, other) => one.archived - other.archived),
  });
}

export function useActiveServices() {
  return useRead('/services', { schema: servicesReplySchema, select: ({ services }) => services });
}

export function useService(id) {
  return useRead(`/services/${id}`, { schema: serviceSchema, ...UNCACHED });
}

export function useArchiving({ id }) {
  return useChange((api) =>
    api.patch(`/services/${id}`, { archived: true }, { schema: serviceSchema }),
  );
}

/** "Ticket checks · Check a database" */
export function serviceKind(service) {
  return [findUseCase(service)?.title, VALIDATION_LABELS[service.validation]]
    .filter(Boolean)
    .join(' · ');
}
