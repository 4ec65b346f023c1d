import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledFiles } from './bundled-files.types';
import { files } from './files';

/** On Android this copies the asset from the package to the cache, or hashes the whole copy that is there. */
async function unpack(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return localUri ?? uri;
}

const localUris = new Map<number, Promise<string | null>>();

/** In turn, since a second unpacking would empty the file under a reader; again if the cache was cleared. */
async function localUriOf(asset: number): Promise<string> {
  const located = Promise.resolve(localUris.get(asset)).then((uri) =>
    uri && new File(uri).exists ? uri : unpack(asset),
  );
  // The caller gets the failure, and the next one tries afresh.
  localUris.set(
    asset,
    located.catch(() => null),
  );
  return located;
}

export const bundledFiles: BundledFiles = {
  readText: async (asset) => new File(await localUriOf(asset)).text(),
  readBase64: async (asset, position, length) => files.readBase64(await localUriOf(asset), position, length),
};
