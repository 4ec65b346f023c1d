import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';
import { filesUnder } from './files-under';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web-inputs.sha256';
const INPUTS = [
  'app/src',
  'app/assets',
  'app/public',
  'app/app.config.js',
  'app/package-lock.json',
  'contract',
  import.meta.filename,
];

const hash = createHash('sha256');
for (const file of INPUTS.flatMap(filesUnder))
  if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
const inputs = hash.digest('hex');

if (!existsSync(STAMP) || !existsSync(OUTPUT) || readFileSync(STAMP, 'utf8') !== inputs) {
  console.error('Building the app for the browser; the first time takes a minute or two…');
  runExpo(['export', '--platform', 'web', '--output-dir', `../${OUTPUT}`]);
  for (const file of filesUnder(OUTPUT).filter((path) => /\.(js|html|wasm|bin|ttf)$/.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(STAMP, inputs);
}
