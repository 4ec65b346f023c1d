import PQueue from 'p-queue';
import { CodedError } from '#contract/errors';
import type { ScanPage } from '@/db/scan-tables';
import { files } from '@/platform/files';
import { reportError } from '@/platform/report-error';
import { childUri } from '@/storage/own-uri';
import { type Urgency, withWorkbench } from '@/workbench/workbench';
import { PAPERS } from '../save/save-files';
import type { SaveChoices } from '../save/save-output-screen';
import { editName, photoOf } from './page-pictures';
import { type OpenScan, readOpenScan, THUMBNAILS } from './scan-session';

/** One page of the saved scan, as a file of its own. Its address changes with anything that it shows. */
export interface Sheet extends SaveChoices {
  uri: string;
  pages: ScanPage[];
  cards: boolean;
}

export function sheetsOf({ session, pages }: OpenScan, choices: SaveChoices): Sheet[] {
  const cards = session?.layout === 'cards';
  const perSheet = cards ? 2 : 1;
  return Array.from({ length: Math.ceil(pages.length / perSheet) }, (_, index) => {
    const shown = pages.slice(index * perSheet, (index + 1) * perSheet);
    const name = [...shown.map((page) => editName(page.imageUri, page)), perSheet, choices.pageSize].join(
      '_',
    );
    return { ...choices, cards, pages: shown, uri: childUri(THUMBNAILS, `${name}.${choices.format}`) };
  });
}

const isPresent = async (uri: string): Promise<boolean> => (await files.stat(uri)) !== null;

const hasPhotos = async ({ pages }: Sheet): Promise<boolean> =>
  (await Promise.all(pages.map(({ imageUri }) => isPresent(imageUri)))).every(Boolean);

async function draw(sheet: Sheet, urgency: Urgency, signal?: AbortSignal): Promise<void> {
  const { uri, cards, format, pageSize } = sheet;
  if (await isPresent(uri)) return;
  await withWorkbench({ urgency, signal }, async ({ call, lend, uriOf }) => {
    const pages = await Promise.all(
      sheet.pages.map(async (page) => ({
        photo: await lend(photoOf(page)),
        corners: page.crop,
        turn: page.rotation,
        filter: page.filter,
      })),
    );
    await files.move(
      uriOf(await call('exportSheet', { pages, cards, format, paper: PAPERS[pageSize] })),
      uri,
    );
  });
  // The scan may have been discarded meanwhile, and nothing of it is to stay.
  if (!(await hasPhotos(sheet))) await files.remove(uri);
}

/** One at a time, since each holds a whole photo. */
const turns = new PQueue({ concurrency: 1 });

/** Unless it is there already. */
export function makeSheet(sheet: Sheet, urgency: Urgency, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new CodedError('cancelled', 'Cancelled')));
    turns.add(() => draw(sheet, urgency, signal)).then(resolve, reject);
  });
}

let wanted: SaveChoices | undefined;
let preparing = Promise.resolve();

/** Reads the scan afresh for each sheet, since the user goes on shooting and editing. */
async function makeMissing(): Promise<void> {
  const choices = wanted;
  for (const sheet of choices ? sheetsOf(await readOpenScan(), choices) : []) {
    if (sheet.pages.some(({ isDetected }) => !isDetected) || (await isPresent(sheet.uri))) continue;
    await makeSheet(sheet, 'background').catch(async (error: unknown) => {
      if (await hasPhotos(sheet)) throw error;
    });
    return (await isPresent(sheet.uri)) ? makeMissing() : undefined;
  }
}

/** Makes the open scan's sheets while the user is busy with the next page, so that Save has only to join them. */
export function prepareSheets(choices: SaveChoices): void {
  wanted = choices;
  preparing = preparing.then(makeMissing).catch(reportError);
}

export function stopPreparing(): void {
  wanted = undefined;
}
