import { asc, eq } from 'drizzle-orm';
import type { CallContext } from '#contract/channel';
import { CodedError } from '#contract/errors';
import type { PageText } from '#contract/workbench/scan';
import { db } from '@/db/database';
import type { Document } from '@/db/library-tables';
import { type OcrTask, ocrPages } from '@/db/scan-tables';
import { withWorkbench } from '@/workbench/workbench';
import { getDocument } from '../library/documents';
import { useSettings } from '../settings/settings-store';
import { languageUri } from './ocr-language';

/** Looked up for each step, since the user may rename or delete it meanwhile. */
export async function documentOf({ documentId }: OcrTask): Promise<Document> {
  const document = await getDocument(documentId);
  if (!document) throw new CodedError('cancelled', 'The document was deleted');
  return document;
}

function recognisePage(
  task: OcrTask,
  index: number,
  signal: AbortSignal,
  password?: string,
): Promise<{ text: PageText; pageCount: number }> {
  return withWorkbench({ urgency: 'background', signal }, async ({ call, lend }) => {
    const code = useSettings.getState().ocrLanguage;
    const language = code ? { code, data: await lend({ uri: languageUri(code), name: code }) } : undefined;
    return call('recognisePage', { file: await lend(await documentOf(task)), password, index, language });
  });
}

/** Reads the pages that are not yet stored, then makes a draft with their text. Null if there is none. */
export async function recogniseDocument(
  task: OcrTask,
  { signal, progress }: CallContext,
  password?: string,
): Promise<string | null> {
  const { documentId, turnedPages } = task;
  const stored = await db
    .select()
    .from(ocrPages)
    .where(eq(ocrPages.documentId, documentId))
    .orderBy(asc(ocrPages.pageIndex));
  const pages = stored.map(({ text }) => text);

  let pageCount = (await documentOf(task)).pageCount ?? Infinity;
  while (pages.length < pageCount) {
    progress(pages.length / pageCount);
    const pageIndex = pages.length;
    const read = await recognisePage(task, pageIndex, signal, password);
    const text = turnedPages.includes(pageIndex) ? { ...read.text, turn: 0 as const } : read.text;
    // The words of a locked file are not left in the database.
    if (!password) await db.insert(ocrPages).values({ documentId, pageIndex, text });
    pages.push(text);
    pageCount = read.pageCount;
  }
  if (pages.every(({ lines }) => lines.length === 0)) return null;

  return withWorkbench({ urgency: 'background', signal }, async ({ call, lend, keep }) =>
    keep(await call('addTextLayers', { file: await lend(await documentOf(task)), password, pages })),
  );
}
