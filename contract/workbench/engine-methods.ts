import { assembleMethods } from './assemble';
import { compressMethods } from './compress';
import { convertMethods } from './convert';
import { imageMethods } from './images';
import { scanMethods } from './scan';

/** What the engine's workers answer. */
export const engineMethods = {
  ...assembleMethods,
  ...compressMethods,
  ...imageMethods,
  ...convertMethods,
  ...scanMethods,
};
