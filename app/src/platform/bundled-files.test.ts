import { Asset } from 'expo-asset';
import { disk, File, Paths } from '../../testing/stand-ins/expo-file-system';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const { bundledFiles } = jest.requireActual('./bundled-files');
const localUri = `${Paths.cache.uri}ExponentAsset-1.bin`;
const read = async (asset, position) => atob(await bundledFiles.readBase64(asset, position, 2));

// As in a release build, where each call makes a new Asset that knows nothing of the others.
const downloadAsync = jest.fn(async () => {
  disk.put(new File(localUri).path, 'abcdef');
  return { localUri };
});
beforeEach(() => {
  downloadAsync.mockClear();
  Asset.fromModule.mockImplementation(() => ({ downloadAsync }));
});

test('reads that start together unpack an asset once, and again after the cache is cleared', async () => {
  expect(await Promise.all([0, 2, 4].map((position) => read(1, position)))).toEqual(['ab', 'cd', 'ef']);
  expect(downloadAsync).toHaveBeenCalledTimes(1);

  new File(localUri).delete();
  expect(await read(1, 1)).toBe('bc');
  expect(downloadAsync).toHaveBeenCalledTimes(2);
});

test('an unpacking that failed is tried again', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('No space left'));
  await expect(read(2, 0)).rejects.toThrow('No space left');
  expect(await read(2, 0)).toBe('ab');
});
