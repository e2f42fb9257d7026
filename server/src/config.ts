import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { MAX_SNAPSHOT_BYTES, MEBIBYTE } from './backup/contract.ts';
import { DEFAULT_RATE_LIMITS } from './http/rate-limiter.ts';

export const portSchema = z.coerce.number().int().min(0).max(65_535);

function isPrivateKey(pem: string, type: 'ec' | 'rsa'): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === type;
  } catch {
    return false;
  }
}

/** Accepts line breaks written as `\n`, as they are in Google's key file and in single-line secret stores. */
function definePrivateKey(type: 'ec' | 'rsa') {
  return z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine((pem) => isPrivateKey(pem, type), `Expected an ${type.toUpperCase()} private key in PEM format`);
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxySchema = z
  .string()
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value.split(/\s*,\s*/)))
  .refine(
    (value) => typeof value === 'number' || z.validate(z.array(proxyAddressSchema), value),
    'Expected a hop count, or a comma-separated list of addresses and subnets',
  );

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'Expected a sender such as "Hinowa <no-reply@example.com>"'),
  AUTH_SECRET: z.string().min(32),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  HOST: z.string().optional(),
  PORT: portSchema.default(4000),
  TRUST_PROXY: trustProxySchema.default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  MAX_TRANSFER_MIB: z.coerce
    .number()
    .int()
    .min(MAX_SNAPSHOT_BYTES / MEBIBYTE)
    .default(128),
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' }).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_PROVIDER_NAME: z.string().optional(),
  AI_DAILY_QUOTA: z.coerce.number().int().min(1).default(DEFAULT_RATE_LIMITS.dailyCommentsPerSubscription.maxCount),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: definePrivateKey('ec').optional(),
  GOOGLE_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PRIVATE_KEY: definePrivateKey('rsa').optional(),
});

export type Config = z.infer<typeof variablesSchema>;

/** Each group is set completely or not at all. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ['AI_BASE_URL', 'AI_MODEL'],
  ['APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['GOOGLE_CLIENT_EMAIL', 'GOOGLE_PRIVATE_KEY'],
];

const configSchema = variablesSchema.superRefine((config, context) => {
  for (const group of VARIABLE_GROUPS) {
    const presentName = group.find((name) => config[name] !== undefined);
    if (presentName === undefined) continue;
    for (const name of group.filter((candidate) => config[candidate] === undefined)) {
      context.addIssue({ code: 'custom', path: [name], message: `Required when ${presentName} is set` });
    }
  }
});

/** Its message names variables and never quotes their values. */
export class ConfigError extends Error {}

/** Parses the environment. A blank variable takes its value from `defaults`, or else counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv, defaults: NodeJS.ProcessEnv = {}): Config {
  const entries = Object.entries(environment).map(([name, value = '']) => [name, value.trim()] as const);
  const variables = { ...defaults, ...Object.fromEntries(entries.filter(([, value]) => value !== '')) };
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    return `${name}: ${code === 'custom' || name in variables ? message : 'Required'}`;
  });
  throw new ConfigError(`Invalid configuration. ${problems.join('; ')}`);
}
