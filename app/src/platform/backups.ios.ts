import { mkdir } from '@dr.pogodin/react-native-fs';
import { ownFolder } from '@/storage/own-uri';
import { nativeUri } from './native-uri';

/** The mark is on the folder, so it covers what is already there and what comes later. */
export const keepPrivateFolderOutOfBackups = (): Promise<void> =>
  mkdir(decodeURIComponent(nativeUri(ownFolder('private'))), { NSURLIsExcludedFromBackupKey: true });
