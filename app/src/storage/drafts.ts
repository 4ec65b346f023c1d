import { files } from '@/platform/files';
import { newId } from './new-id';
import { ownFolder, ownUri } from './own-uri';

type DraftArea = 'private' | 'cache';

const DRAFTS = 'drafts';
const THIS_RUN = newId();

/** A place for a file that is still being made. Move it to keep it: drafts go at the next launch. */
export const newDraftUri = (area: DraftArea = 'private'): string => ownUri(area, DRAFTS, THIS_RUN, newId());

export const newDraftFolder = (area: DraftArea): string => ownFolder(area, DRAFTS, THIS_RUN, newId());

export async function removeOldDrafts(): Promise<void> {
  for (const area of ['private', 'cache'] as const) {
    for (const { uri, name } of await files.list(ownFolder(area, DRAFTS))) {
      if (name !== THIS_RUN) await files.remove(uri);
    }
  }
}
