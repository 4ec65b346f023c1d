import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledFiles } from './bundled-files.types';
import { files } from './files';

/** On Android this copies the asset out of the package, once. */
async function localUriOf(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return localUri ?? uri;
}

export const bundledFiles: BundledFiles = {
  readText: async (asset) => new File(await localUriOf(asset)).text(),
  readBase64: async (asset, position, length) => files.readBase64(await localUriOf(asset), position, length),
};
