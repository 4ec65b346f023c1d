import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '#testing/scratch';
import { confinement } from './sandbox';

const PROBE = `
const { readFileSync, writeFileSync } = require('node:fs');
const [input, output, other] = process.argv.slice(2);
const tries = {
  readInput: () => readFileSync(input),
  writeOutput: () => writeFileSync(output, ''),
  writeInput: () => writeFileSync(input, ''),
  readOther: () => readFileSync(other),
  writeOther: () => writeFileSync(other, ''),
  startProgram: () => require('node:child_process').execFileSync(process.execPath, ['--version']),
};
for (const [name, attempt] of Object.entries(tries)) {
  try { attempt(); console.log(name, 'allowed'); } catch (error) { console.log(name, error.code); }
}`;

test('a job reads its input and writes its output, and cannot touch other files', () => {
  const root = scratchFolder();
  const paths = ['dist/probe.cjs', 'data/work/1/input.pdf', 'data/work/1/out/result', 'data/files/other'];
  const [probe, input, output, other] = paths.map((path) => join(root, path));
  for (const path of [probe, input, output, other]) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, PROBE);
  }
  const args = [...confinement(probe, input, output), probe, input, output, other];
  expect(
    execFileSync(process.execPath, args, { encoding: 'utf8', stdio: 'pipe' }).trim().split('\n'),
  ).toEqual([
    'readInput allowed',
    'writeOutput allowed',
    'writeInput ERR_ACCESS_DENIED',
    'readOther ERR_ACCESS_DENIED',
    'writeOther ERR_ACCESS_DENIED',
    'startProgram ERR_ACCESS_DENIED',
  ]);
});
