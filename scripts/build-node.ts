import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { leanPdfLib } from './lean-pdf-lib';

const ENTRY_SUFFIX = '.entry.ts';

/** Each `NAME.entry.ts` starts a process or a thread, and becomes `dist/NAME.js`. */
const entryPoints = ['cli', 'server'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(ENTRY_SUFFIX))
    .map((path) => ({ in: join(folder, path), out: basename(path, ENTRY_SUFFIX) })),
);

rmSync('dist/chunks', { recursive: true, force: true });
await build({
  entryPoints,
  outdir: 'dist',
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  splitting: true,
  // pdf-lib and @noble are development dependencies, and so bundled: their hundreds of small modules
  // take Node longer to load than a usual merge takes.
  external: Object.keys(manifest.dependencies),
  plugins: [leanPdfLib],
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});

// A job's process may read dist but not the folder above, where Node would look up `#dist/*`.
writeFileSync('dist/package.json', JSON.stringify({ type: 'module', imports: { '#dist/*': './*' } }));
