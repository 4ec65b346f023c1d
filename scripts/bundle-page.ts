import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type BuildOptions, build, type Plugin } from 'esbuild';
import { leanPdfLib } from './lean-pdf-lib';
import { pdfjsInternals } from './pdfjs-internals';

/** The oldest WebViews that PDF.js's legacy build runs in. */
const TARGETS = ['chrome110', 'safari16.4'];
const WORKER_PREFIX = 'worker:';

/** `import source from 'worker:./x'` gives x's bundled script as a string, to start from a Blob. */
const inlineWorkers: Plugin = {
  name: 'inline-workers',
  setup(bundler) {
    bundler.onResolve({ filter: /^worker:/ }, async ({ path, resolveDir, kind }) => ({
      ...(await bundler.resolve(path.slice(WORKER_PREFIX.length), { resolveDir, kind })),
      namespace: 'worker',
    }));
    bundler.onLoad({ filter: /./, namespace: 'worker' }, async ({ path }) => ({
      contents: await bundle(path),
      loader: 'text',
    }));
  },
};

/** Every file that has gone into a page, for the list of licences. */
export const bundledFiles = new Set<string>();

async function bundle(entry: string, options?: BuildOptions): Promise<string> {
  const { outputFiles, metafile } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    format: 'iife',
    target: TARGETS,
    legalComments: 'none',
    loader: { '.svg': 'dataurl', '.gif': 'dataurl' },
    // Libraries name these only in branches that run under Node.
    external: ['node:*', 'fs', 'path', 'crypto', 'module', 'url'],
    define: { 'import.meta.url': '"about:blank"' },
    plugins: [inlineWorkers, leanPdfLib, pdfjsInternals],
    logLevel: 'error',
    ...options,
    write: false,
    metafile: true,
  });
  for (const file of Object.keys(metafile.inputs)) bundledFiles.add(file);
  return outputFiles.map((file) => file.text).join('');
}

/** One HTML file from a folder's `main.ts` and `page.css`. It runs no other script and has no network. */
export async function bundlePage(folder: string): Promise<string> {
  const stylesheet = join(folder, 'page.css');
  const scripts = [
    await bundle('webview/bridge/probe.ts', { target: 'es2015' }),
    // `<!--` would put the HTML parser in a state where `</script>` no longer ends the script.
    (await bundle(join(folder, 'main.ts'))).replaceAll('<!--', '\\x3C!--'),
  ];
  const hashes = scripts.map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
  const policy = [
    "default-src 'none'",
    `script-src ${hashes.join(' ')} 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Document</title>',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">',
    `<style>${existsSync(stylesheet) ? await bundle(stylesheet) : ''}</style></head><body>`,
    ...scripts.map((script) => `<script>${script}</script>`),
    '</body></html>',
  ].join('');
}
