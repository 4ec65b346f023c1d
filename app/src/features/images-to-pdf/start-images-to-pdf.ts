import { router } from 'expo-router';
import { files } from '@/platform/files';
import type { IncomingFile } from '@/platform/pick-files';
import { newDraftUri } from '@/storage/drafts';

const waiting: IncomingFile[] = [];

/** Opens Images to PDF on images from another app. They are copied first, since its grant soon ends. */
export async function startImagesToPdf(incoming: IncomingFile[]): Promise<void> {
  const copies = incoming.map(({ name }) => ({ name, uri: newDraftUri() }));
  await Promise.all(incoming.map(({ uri }, index) => files.copy(uri, (copies[index] as IncomingFile).uri)));
  waiting.push(...copies);
  router.push('/images-to-pdf');
}

export const takeWaitingImages = (): IncomingFile[] => waiting.splice(0);
