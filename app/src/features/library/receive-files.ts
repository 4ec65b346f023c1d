import { router } from 'expo-router';
import type { Delivery } from '@/platform/received-files.types';
import { importPdfs, startsLikePdf } from './import-files';
import { openDocument } from './open-document';

/** Takes files from another app, or dropped on the window. One PDF opens; images lead to Images to PDF. */
export async function receiveFiles(delivery: Delivery): Promise<void> {
  const received = await delivery();
  const pdfs = [];
  for (const file of received)
    if (/\.pdf$/i.test(file.name) || (await startsLikePdf(file.uri))) pdfs.push(file);
  const imported = await importPdfs(pdfs);
  const [only] = imported;
  if (only && received.length === 1) await openDocument(only);
  else router.navigate('/');
}
