import { z } from 'zod';

const DEFAULT_PORT = 3000;
const DEFAULT_POOL_SIZE = 10;
const LOOPBACK_AND_PRIVATE = 'loopback,uniquelocal';

const commaList = (usual = '') =>
  z
    .string()
    .default(usual)
    .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const NO_ADDRESS = {
  error: ({ input }) => `"${input}" is not an IP address or a range such as 10.0.0.0/8`,
};
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], NO_ADDRESS);
const namedRange = z.enum(['loopback', 'linklocal', 'uniquelocal']);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string("set it to PostgreSQL's address, such as postgres://user@host/scanstead")
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(DEFAULT_POOL_SIZE),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(DEFAULT_PORT),
  HOST: z.string().default('0.0.0.0'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  OUTBOUND_ALLOW: commaList().pipe(z.array(addressOrRange)),
  TRUST_PROXY: commaList(LOOPBACK_AND_PRIVATE).pipe(
    z.array(z.union([addressOrRange, namedRange], NO_ADDRESS)),
  ),
  SIGN_IN_RETURN_URLS: commaList(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be a full web address' }).optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  ORDERS_EMAIL: z.email('must be an e-mail address').optional(),
  PAID_PLAN_PRICE: z.string().optional(),
  PAID_PLAN_TERMS: z.string().optional(),
  PUBLISHER_NAME: z.string().optional(),
  PUBLISHER_CONTACT: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
});

/** Settings that are of no use without others. */
const NEEDS = {
  SMTP_URL: ['MAIL_FROM'],
  ORDERS_EMAIL: ['SMTP_URL'],
  GOOGLE_CLIENT_ID: ['GOOGLE_CLIENT_SECRET', 'PUBLIC_URL'],
};

/** Reads the server's settings from environment variables. Throws one line for each that is wrong. */
export function readConfig(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = settingsSchema.safeParse(given);
  const problems = [
    ...(parsed.error?.issues ?? []).map(({ path, message }) => `${path[0]}: ${message}.`),
    ...missingCompanions(given),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return parsed.data;
}

function missingCompanions(given) {
  return Object.entries(NEEDS)
    .filter(([name]) => given[name])
    .flatMap(([name, others]) =>
      others.filter((other) => !given[other]).map((other) => `${other}: needed with ${name}.`),
    );
}
