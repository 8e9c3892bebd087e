import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** An unkeyed hash is sufficient for values with 256 bits of entropy. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For guessable values. `purpose` keeps a hash made for one use from being valid for another. */
export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
