import { createRequire } from 'node:module';

/** The path of a dependency's file, or of one of our own built entries (`#dist/NAME.js`). */
export const packageFile: (specifier: string) => string = createRequire(import.meta.url).resolve;
