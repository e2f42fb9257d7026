import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { loadConfig } from '../src/config.ts';
import { BASE_ENVIRONMENT } from './support/environment.ts';

const ENVIRONMENT = { ...BASE_ENVIRONMENT, DATABASE_URL: 'postgresql://localhost/db', SMTP_URL: 'smtp://localhost' };
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const EC_KEY = (privateKey.export({ type: 'pkcs8', format: 'pem' }) as string).trim();

test('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL: Required; SMTP_URL: Required; .*CONTACT_EMAIL: Required/);
});

test('accepts .env.example once the blank required values are set', () => {
  const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

  expect(loadConfig({ ...example, ...BASE_ENVIRONMENT })).toMatchObject({ PORT: 4000, TRUST_PROXY: 0 });
});

test.for([
  ['DATABASE_URL', 'mysql://user:password@localhost/db'],
  ['SMTP_URL', 'localhost:25'],
  ['AUTH_SECRET', 'short-value'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['MAX_TRANSFER_MIB', '63'],
  ['AI_DAILY_QUOTA', 'many'],
  ['GOOGLE_PRIVATE_KEY', EC_KEY],
] as const)('refuses an invalid %s without quoting it', ([name, value]) => {
  const load = () => loadConfig({ ...ENVIRONMENT, [name]: value });

  expect(load).toThrow(`${name}: `);
  expect(load).not.toThrow(value);
});

test('refuses an incomplete group of variables', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, AI_MODEL: 'model' })).toThrow('AI_BASE_URL: Required when AI_MODEL is set');
});

test('accepts a private key with escaped line breaks', () => {
  const apple = { APPLE_ISSUER_ID: 'a', APPLE_KEY_ID: 'b', APPLE_PRIVATE_KEY: EC_KEY.replaceAll('\n', '\\n') };

  expect(loadConfig({ ...ENVIRONMENT, ...apple }).APPLE_PRIVATE_KEY).toBe(EC_KEY);
});
