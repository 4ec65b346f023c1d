import { EXPECTED_OF_FILES, observeFiles } from '../../../testing/files-contract';
import { disk } from '../../testing/stand-ins/expo-file-system';
import { files } from './files';

test('keeps the contract', async () => {
  expect(await observeFiles(files)).toEqual(EXPECTED_OF_FILES);
});

test('a full disk is "Not enough space"', async () => {
  const writer = await files.openWriter('app:/private/full');
  disk.isFull = true;
  await expect(writer.write(new Uint8Array(1))).rejects.toMatchObject({
    code: 'no-space',
    message: 'Not enough space',
  });
});
