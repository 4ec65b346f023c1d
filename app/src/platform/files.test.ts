import { EXPECTED_OF_FILES, observeFiles } from '../../../testing/files-contract';
import { Directory, disk, Paths } from '../../testing/stand-ins/expo-file-system';
import { files } from './files';
import { nativeUri } from './native-uri';

test('keeps the contract', async () => {
  expect(await observeFiles(files)).toEqual(EXPECTED_OF_FILES);
});

test('a large folder is listed with pauses for other work', async () => {
  const { path } = new Directory(nativeUri('app:/documents/many/'));
  for (let index = 0; index < 40; index++) disk.put(`${path}/${index}.jpg`, '');
  const { info } = Paths;
  let [now, asked, askedAtFirstPause] = [0, 0, 0];
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  jest.spyOn(Paths, 'info').mockImplementation((uri) => {
    [now, asked] = [now + 1, asked + 1];
    return info(uri);
  });
  setTimeout(() => {
    askedAtFirstPause = asked;
  });
  expect(await files.list('app:/documents/many/')).toHaveLength(40);
  jest.restoreAllMocks();
  expect(askedAtFirstPause).toBe(13);
});

test('a full disk is "Not enough space"', async () => {
  const writer = await files.openWriter('app:/private/full');
  disk.isFull = true;
  await expect(writer.write(new Uint8Array(1))).rejects.toMatchObject({
    code: 'no-space',
    message: 'Not enough space',
  });
});
