import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { isOwn, type OwnArea, splitOwn } from '@/storage/own-uri';

function areaUri(area: OwnArea): string {
  if (area === 'cache') return Paths.cache.uri;
  const documents = Paths.document.uri;
  if (Platform.OS === 'android') return `${documents}${area}/`;
  return area === 'documents'
    ? documents
    : documents.replace(/Documents\/$/, 'Library/Application%20Support/private/');
}

/** The address that a phone's own libraries take for one of our URIs. */
export function nativeUri(uri: string): string {
  if (!isOwn(uri)) return uri;
  const { area, path } = splitOwn(uri);
  return areaUri(area) + path;
}

/** Only this provider's document ids are paths, and only it can be read by ranges. */
const DEVICE_STORAGE_PROVIDER = 'content://com.android.externalstorage.documents/';

export const isGranted = (uri: string): boolean => uri.startsWith(DEVICE_STORAGE_PROVIDER);

/** A granted file's or folder's id, such as `primary:Documents/Lease.pdf`. */
export function documentIdOf(grantedUri: string): string {
  return decodeURIComponent(grantedUri.replace(/\/$/, '').split('/').at(-1) ?? '');
}

export function grantedFolderOf(grantedUri: string): string {
  const id = documentIdOf(grantedUri);
  const parentId = id.slice(0, Math.max(id.lastIndexOf('/'), id.indexOf(':') + 1));
  return `${grantedUri.slice(0, grantedUri.lastIndexOf('/') + 1)}${encodeURIComponent(parentId)}/`;
}
