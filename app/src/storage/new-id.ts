import { toHex } from '@exodus/bytes/hex.js';
import { getRandomBytes } from 'expo-crypto';

/** 128 random bits. */
export const newId = (): string => toHex(getRandomBytes(16));
