import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SSO_METADATA_BYTES } from '../common/limits.js';
import { orNull, requiredName, text, timeZoneSchema, webAddressSchema } from './common.js';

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

const NEEDS_HTTPS = 'Enter a full address, starting with https://';

export const organisationNameSchema = requiredName("Enter your organisation's name.");

export const colorSchema = text(MAX_NAME_LENGTH)
  .trim()
  .toUpperCase()
  .overwrite((typed) => typed.replace(/^#?/, '#'))
  .regex(/^#[0-9A-F]{6}$/, 'Enter a colour such as #0F766E.');

const brandSchema = z.object({
  name: requiredName('Enter the name to show.'),
  color: colorSchema,
  logoUrl: orNull(webAddressSchema.refine((url) => /^https:/i.test(url), NEEDS_HTTPS)),
});

export const organisationChangesSchema = z
  .object({ name: organisationNameSchema, timeZone: timeZoneSchema, brand: brandSchema.nullable() })
  .partial();

/** People often give their whole e-mail address when asked for its domain. */
export const domainSchema = text(MAX_NAME_LENGTH)
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.split('@').pop())
  .regex(z.regexes.domain, 'Enter a domain such as example.com.');

// Metadata holds the keys that sign-ins are trusted by, so it never crosses a network in the clear.
const HTTPS_OR_SAME_HOST = /^(https:|http:\/\/127\.0\.0\.1(:\d+)?\/)/i;

export const ssoSettingsSchema = z
  .object({
    domain: domainSchema,
    metadataUrl: orNull(
      webAddressSchema.refine((url) => HTTPS_OR_SAME_HOST.test(url), NEEDS_HTTPS),
    ),
    metadataXml: orNull(text(MAX_SSO_METADATA_BYTES).trim()),
  })
  .refine(({ metadataUrl, metadataXml }) => (metadataUrl === null) !== (metadataXml === null), {
    path: ['metadataUrl'],
    error: 'Give either the address of the metadata or the contents of its file, and not both.',
  });

export const ssoStateSchema = z.object({
  entityId: z.string(),
  replyUrl: z.string(),
  connection: z
    .object({
      domain: z.string(),
      metadataUrl: z.string().nullable(),
      metadataXml: z.string().nullable(),
      txtRecord: z.string(),
      proved: z.boolean(),
    })
    .nullable(),
});
