import { create } from 'zustand';
import type { ScanPage } from '@/db/scan-tables';
import { photos } from '@/platform/photos';
import { confirm } from '@/ui/dialogs';
import { countOf } from '@/ui/format';
import { addPhoto, closeSession, removePage } from './scan-session';

/** The page whose photo the next shot replaces. */
export const useRetake = create<{ pageId?: string }>(() => ({}));

export async function addShot(uri: string): Promise<void> {
  const { pageId } = useRetake.getState();
  useRetake.setState({ pageId: undefined });
  await addPhoto(uri, pageId);
}

export async function importPhotos(): Promise<void> {
  for (const picked of await photos.pick()) {
    const readable = await photos.makeReadable(picked);
    await addShot(readable.uri);
    for (const file of new Set([picked, readable])) await photos.release(file);
  }
}

export async function askToRemove(page: ScanPage): Promise<boolean> {
  const isSure = await confirm({
    title: `Remove page ${page.order + 1}?`,
    message: 'Its photo is deleted.',
    action: 'Remove',
    danger: true,
  });
  if (isSure) await removePage(page);
  return isSure;
}

export async function askToDiscard(pageCount: number): Promise<boolean> {
  const message = `This deletes the ${pageCount === 1 ? 'photo' : 'photos'} of ${countOf(pageCount, 'page')}.`;
  const isSure = await confirm({ title: 'Discard this scan?', message, action: 'Discard', danger: true });
  if (isSure) await closeSession('discarded');
  return isSure;
}
