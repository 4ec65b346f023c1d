import { eq } from 'drizzle-orm';
import { db } from '@/db/database';
import { type Document, documents } from '@/db/library-tables';
import { environment } from '@/platform/environment';
import { files } from '@/platform/files';
import type { FileInfo } from '@/platform/files.types';
import { reportError } from '@/platform/report-error';
import { isHeld, untilUnheld } from '@/storage/file-holds';
import { childUri, ownFolder } from '@/storage/own-uri';
import { changeLibrary, fileColumns, getDocument, newDocument } from './documents';
import { FILE_KINDS, freeName, safeStem } from './file-names';

export const OWN_DOCUMENTS = ownFolder('documents');

export async function infoOf(uri: string): Promise<FileInfo> {
  const info = await files.stat(uri);
  if (!info) throw new Error('This file is no longer on this device');
  return info;
}

export async function namesIn(folderUri: string): Promise<string[]> {
  return (await files.list(folderUri)).map((entry) => entry.name);
}

interface NewFile extends Pick<Document, 'name' | 'mimeType' | 'source'> {
  pageCount?: number;
}

/** Moves a finished, checked draft into the library, under the first free form of its name. */
export function addDocument(
  draftUri: string,
  { name: wanted, mimeType, source, pageCount }: NewFile,
): Promise<Document> {
  environment.keepStorage().catch(reportError);
  return changeLibrary(async () => {
    const name = freeName(safeStem(wanted), FILE_KINDS[mimeType].extension, await namesIn(OWN_DOCUMENTS));
    const uri = childUri(OWN_DOCUMENTS, name);
    await files.move(draftUri, uri);
    try {
      const document = {
        ...newDocument({ uri, name, mimeType, source }, await infoOf(uri)),
        pageCount: pageCount ?? null,
      };
      // A row can outlive a file that was deleted from outside the app.
      await db.batch([
        db.delete(documents).where(eq(documents.uri, uri)),
        db.insert(documents).values(document),
      ]);
      return document;
    } catch (error) {
      await files.move(uri, draftUri);
      throw error;
    }
  });
}

/** Swaps a draft in for one of the app's own files, once nothing is reading it. False if it has gone. */
export async function replaceFile(documentId: string, draftUri: string): Promise<boolean> {
  for (;;) {
    const outcome = await changeLibrary(async () => {
      const document = await getDocument(documentId);
      if (!document) return false;
      if (isHeld(document.uri)) return { heldUri: document.uri };
      await files.move(draftUri, document.uri);
      await db
        .update(documents)
        .set(fileColumns(await infoOf(document.uri)))
        .where(eq(documents.id, documentId));
      return true;
    });
    if (typeof outcome === 'boolean') return outcome;
    await untilUnheld(outcome.heldUri);
  }
}
