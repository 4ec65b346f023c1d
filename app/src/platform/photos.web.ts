import { isOwn } from '@/storage/own-uri';
import { files } from './files';
import type { Photos } from './photos.types';
import { pickFiles } from './pick-files';

export const photos: Photos = {
  // The image picker's browser build loads every photo at once, and fails them all for one of unknown type.
  pick: () => pickFiles(['image/*']),
  makeReadable: async (file) => file,
  release: async ({ uri }) => (isOwn(uri) ? files.remove(uri) : URL.revokeObjectURL(uri)),
};
