import { resolve } from 'node:path';
import type { Plugin } from 'esbuild';

/**
 * The engine uses pdf-lib's objects and little else. The package does not say that its modules are free
 * of side effects, so its forms, SVG parser and fonts would be loaded at every start.
 */
export const leanPdfLib: Plugin = {
  name: 'lean-pdf-lib',
  setup(bundler) {
    bundler.onResolve({ filter: /^\..*\.js$/ }, ({ path, resolveDir }) =>
      /pdf-lib[\\/]es\b/.test(resolveDir)
        ? { path: resolve(resolveDir, path), sideEffects: false }
        : undefined,
    );
  },
};
