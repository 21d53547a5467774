import { z } from 'zod';

export const PLANS = ['free', 'paid'];

export const usageSchema = z.object({ scansThisMonth: z.number(), monthStart: z.string() });

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  plan: z.enum(PLANS),
  timeZone: z.string(),
  brand: z
    .object({ name: z.string(), color: z.string(), logoUrl: z.string().nullish() })
    .nullable(),
  ...usageSchema.shape,
});
