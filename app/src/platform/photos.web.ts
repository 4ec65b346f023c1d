import { isOwn } from '@/storage/own-uri';
import { files } from './files';
import type { Photos } from './photos.types';
import { pickFiles } from './pick-files';
import { pickedBlobs } from './picked-blobs';

export const photos: Photos = {
  // The image picker's browser build loads every photo at once, and fails them all for one of unknown type.
  pick: () => pickFiles(['image/*']),
  makeReadable: async (file) => file,
  async release({ uri }) {
    if (isOwn(uri)) await files.remove(uri);
    if (pickedBlobs.delete(uri)) URL.revokeObjectURL(uri);
  },
};
