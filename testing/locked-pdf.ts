import { execFileSync } from 'node:child_process';
import { readBack } from './read-back';

export const CIPHERS = {
  'RC4, 40 bits': ['40'],
  'RC4, 128 bits': ['128', '--use-aes=n'],
  'AES, 128 bits': ['128', '--use-aes=y'],
  'AES, 128 bits, metadata in the clear': ['128', '--use-aes=y', '--cleartext-metadata'],
  'AES, 256 bits, revision 5': ['256', '--force-R5'],
  'AES, 256 bits': ['256'],
};

/** Encrypted by qpdf. The owner's password is "owner". */
export function lockedPdf(
  bytes: Uint8Array,
  password: string,
  cipher = CIPHERS['AES, 256 bits'],
  ...options: string[]
) {
  return execFileSync('qpdf', [
    '--allow-weak-crypto',
    ...options,
    '--encrypt',
    password,
    'owner',
    ...cipher,
    '--',
    readBack(bytes).path,
    '-',
  ]);
}
