import { createHash, randomBytes } from 'node:crypto';

export const randomKey = (): string => randomBytes(16).toString('hex');

/** A key that is the same each time and reveals nothing of the random key that it came from. */
export function derivedKey(purpose: 'upload' | 'job' | 'result' | 'link', from: string): string {
  return createHash('sha256').update(`${purpose}:${from}`).digest('hex').slice(0, 32);
}
