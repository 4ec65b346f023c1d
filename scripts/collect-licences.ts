import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import type { Licences } from '#contract/licences';

const LICENCE_FILE = /^(licen[cs]e|notice|copying)/i;
const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const readJson = (path: string): unknown => JSON.parse(readFileSync(path, 'utf8'));

function appPackages(): string[] {
  const lock = readJson('app/package-lock.json') as { packages: Record<string, Record<string, unknown>> };
  return Object.entries(lock.packages)
    .filter(([folder, { dev, optional, devOptional }]) => folder && !dev && !optional && !devOptional)
    .map(([folder]) => join('app', folder));
}

function textsIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map((entry) => readFileSync(join(folder, entry.name), 'utf8').trim());
}

/** The licences of the app's packages, and of those that the pages' `files` came from. */
export function collectLicences(files: string[]): Licences {
  const folders = new Map(appPackages().map((folder) => [folder, new Set([folder])]));
  for (const file of files.map((path) => relative('.', path.replace(/^[\w-]+:/, '')))) {
    const folder = PACKAGE_FOLDER.exec(file)?.[0];
    // Fonts and decoders keep licences of their own beside them.
    if (folder) folders.set(folder, (folders.get(folder) ?? new Set([folder])).add(dirname(file)));
  }
  const byName = new Map(
    [...folders].map(([folder, places]) => {
      const { name, license } = readJson(join(folder, 'package.json')) as { name: string; license?: unknown };
      const licence = typeof license === 'string' ? license : 'See its text';
      return [name, { name, licence, text: [...new Set([...places].flatMap(textsIn))].join('\n\n') }];
    }),
  );
  return [...byName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
