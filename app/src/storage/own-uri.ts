/**
 * - `documents`: imports and outputs, under their own names. On iOS this is the shared Documents folder.
 * - `private`: durable, hidden from the user and never backed up: scans in progress, unfinished downloads.
 * - `cache`: the system may empty it.
 */
export type OwnArea = 'documents' | 'private' | 'cache';

/** Stored instead of a real path, because iOS moves the app's folder on each update. */
const SCHEME = 'app:/';

export function ownUri(area: OwnArea, ...names: string[]): string {
  return `${SCHEME}${[area, ...names.map(encodeURIComponent)].join('/')}`;
}

export const ownFolder = (area: OwnArea, ...names: string[]): string => `${ownUri(area, ...names)}/`;

export const isOwn = (uri: string): boolean => uri.startsWith(SCHEME);

export function splitOwn(uri: string): { area: OwnArea; path: string } {
  const slash = uri.indexOf('/', SCHEME.length);
  return { area: uri.slice(SCHEME.length, slash) as OwnArea, path: uri.slice(slash + 1) };
}

/** Names are always encoded, since Android's URI parser rejects characters such as `[` and `^`. */
export function childUri(folderUri: string, name: string, isFolder = false): string {
  return `${folderUri}${encodeURIComponent(name)}${isFolder ? '/' : ''}`;
}

export const folderOf = (uri: string): string => uri.slice(0, uri.lastIndexOf('/') + 1);
