import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '#testing/scratch';
import { lockDataFolder, openDataFolder } from './data-folder';

test('a folder with files that the sweep would delete is refused and left alone', () => {
  const home = scratchFolder();
  mkdirSync(join(home, 'work', 'thesis'), { recursive: true });
  expect(() => openDataFolder(home)).toThrow(`${join(home, 'work')}: The server would delete`);
  expect(readdirSync(home)).toEqual(['work']);
});

test('a folder that a server has used opens again', () => {
  const folder = openDataFolder(scratchFolder());
  const unlock = lockDataFolder(folder);
  writeFileSync(join(folder.files, 'stored'), '');
  unlock();
  expect(openDataFolder(folder.root)).toEqual(folder);
});
