import { z } from 'zod';
import { idSchema, requiredName } from './common.js';

/** Proxies commonly give up on a silent request after 30 or 60 seconds. */
export const LONGEST_WAIT_SECONDS = 25;

export const changesQuerySchema = z.object({
  deviceId: requiredName('Name the device.'),
  cursor: z.string().optional().describe('From the last reply. Leave it out to start.'),
  wait: z.coerce
    .number()
    .min(0)
    .max(LONGEST_WAIT_SECONDS)
    .default(0)
    .describe('For how many seconds to hold the request if nothing has changed.'),
  serviceId: idSchema
    .optional()
    .describe("The service in use. Other services' values and scans then do not end the wait."),
});

export const changesSchema = z.object({
  cursor: z.string(),
  fromStart: z
    .boolean()
    .describe('Anything may have changed: no cursor was given, or a backup has been restored.'),
  restarted: z
    .boolean()
    .describe('PostgreSQL has started again, and may lack what was uploaded after the cursor.'),
  account: z.boolean().describe('The user, their sign-ins, the organisation or a service.'),
  ownScans: z.boolean().describe('Scans that this device made were flagged, voided or erased.'),
  serviceIds: z.array(z.string()).describe("Services in which other devices' scans have changed."),
  databaseIds: z.array(z.string()).describe('Databases whose values have changed.'),
});
