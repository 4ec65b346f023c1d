import type { Params } from '#contract/channel';
import type { scanMethods } from '#contract/workbench/scan';
import type { ScanPage } from '@/db/scan-tables';
import { type Workbench, withWorkbench } from '@/workbench/workbench';
import { isPdf } from '../library/documents';
import { startOcr } from '../ocr/ocr-queue';
import { datedName, PAPERS, type PageSize } from '../save/save-files';
import { type Format, openSaveOutput } from '../save/save-output-screen';
import { ensureDetected, photoOf } from './page-pictures';
import { closeSession, type OpenScan, readOpenScan } from './scan-session';

type Scan = Params<typeof scanMethods, 'exportScan'>;

/** One snapshot of the pages, taken once each has been searched for its corners. */
async function describeScan({ lend }: Workbench, format: Format, pageSize: PageSize): Promise<Scan> {
  await Promise.all((await readOpenScan()).pages.map(ensureDetected));
  const { session, pages } = await readOpenScan();
  const describe = async (page: ScanPage): Promise<Scan['pages'][number]> => ({
    photo: await lend(photoOf(page)),
    corners: page.crop,
    turn: page.rotation,
    filter: page.filter,
  });
  return {
    pages: await Promise.all(pages.map(describe)),
    paper: PAPERS[pageSize],
    cards: session?.layout === 'cards',
    format,
  };
}

export function saveScan({ session, pages }: OpenScan): void {
  const pagesPerSheet = session?.layout === 'cards' ? 2 : 1;
  const turnedPages = pages
    .filter(({ rotation }) => rotation !== 0)
    .map(({ order }) => Math.floor(order / pagesPerSheet));
  openSaveOutput({
    name: datedName('Scan'),
    source: 'scan',
    pageCount: Math.ceil(pages.length / pagesPerSheet),

    // On the quick lane, so that Save never waits behind the estimate.
    expectedSize: (format, signal) =>
      withWorkbench({ urgency: 'quick', signal }, async (workbench) =>
        workbench.call('expectedScanBytes', await describeScan(workbench, format, 'A4')),
      ),

    async write({ format, pageSize }, workbench) {
      const { files, pageCount } = await workbench.call(
        'exportScan',
        await describeScan(workbench, format, pageSize),
      );
      const [file] = files;
      return file && format === 'pdf' ? { file, pageCount } : files;
    },

    async onSaved(saved) {
      for (const document of saved.filter(isPdf))
        await startOcr(document, { outcome: 'replace', turnedPages });
      await closeSession('saved');
    },
  });
}
