import { createHmac } from 'node:crypto';

/** Returns the hex HMAC-SHA-256 of `parts`. Without `secret`, a stored hash cannot be tested against guesses. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
