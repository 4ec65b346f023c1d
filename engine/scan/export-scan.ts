import type { ByteSource, Host, OutputFile, Raster, Task } from '../host';
import { layOutImage, PAPERS, type PaperChoice } from '../images/page-layout';
import { readImageFile } from '../images/read-image';
import { NewDocument } from '../merge/new-document';
import { pace } from '../pace';
import type { PageSize } from '../pdfium/render-page';
import { cardSheet, cardSize } from './card-sheet';
import { findCorners } from './corners/find-corners';
import { type Sheet, sheetAsJpeg, sheetAsPdfImages } from './encode-scan';
import type { Quad } from './quad';
import { naturalSize, renderScan, type ScanEdit, type ScanFilter, withinPixels } from './scan-page';

/** Larger photos are shrunk as they are decoded, so that one fits in a phone's memory. */
const MAX_PHOTO_EDGE = 5000;

/**
 * The least and most pixels of a page. An A4 sheet has 3.9 million at 200 DPI and 8.7 million at 300.
 * One-bit pages are enlarged first, since their edges cannot fall between pixels.
 */
const PAGE_PIXELS: Record<ScanFilter, [least: number, most: number]> = {
  original: [0, 8.7e6],
  colour: [0, 3.9e6],
  grey: [0, 3.9e6],
  bw: [6e6, 6e6],
};
const SIZE_SAMPLES = 3;
const PDF_PAGE_BYTES = 1000;

export interface ScanPage extends Omit<ScanEdit, 'corners'> {
  photo: ByteSource;
  corners: Quad | null | 'find';
}

export interface Scan {
  pages: ScanPage[];
  paper: PaperChoice;
  /** Puts each two pages on one sheet, at the size of a real card. */
  cards?: boolean;
}

export async function decodePhoto(photo: ByteSource, { codec }: Host, maxEdge?: number): Promise<Raster> {
  return codec.decode(await readImageFile(photo), maxEdge);
}

/** One page as pixels, at the size that `sizeFor` makes of its natural one. */
export async function renderScanPage(
  page: ScanPage,
  task: Task,
  sizeFor: (natural: PageSize) => PageSize,
  maxPhotoEdge?: number,
): Promise<Raster> {
  await pace(task);
  const photo = await decodePhoto(page.photo, task.host, maxPhotoEdge);
  const edit = { ...page, corners: page.corners === 'find' ? findCorners(photo) : page.corners };
  return renderScan(photo, edit, sizeFor(naturalSize(photo, edit)));
}

export const sheetCount = ({ pages, cards }: Scan): number => Math.ceil(pages.length / (cards ? 2 : 1));

async function renderSheet({ pages, paper, cards }: Scan, index: number, task: Task): Promise<Sheet> {
  const shown = cards ? pages.slice(2 * index, 2 * index + 2) : [pages[index]!];
  const rasters: Raster[] = [];
  for (const page of shown) {
    const sizeFor = cards ? cardSize : (size: PageSize) => withinPixels(size, ...PAGE_PIXELS[page.filter]);
    rasters.push(await renderScanPage(page, task, sizeFor, MAX_PHOTO_EDGE));
  }
  const filters = shown.map(({ filter }) => filter);
  return {
    raster: cards ? cardSheet(rasters, PAPERS[paper === 'fit' ? 'a4' : paper]) : rasters[0]!,
    kind: filters.every((filter) => filter === 'bw')
      ? 'bilevel'
      : filters.includes('original')
        ? 'photo'
        : 'clean',
  };
}

/** Holds one photo at a time, however many there are. */
export async function writeScanPdf(scan: Scan, output: OutputFile, task: Task): Promise<void> {
  const document = new NewDocument(output, task);
  for (let index = 0; index < sheetCount(scan); index++) {
    const sheet = await renderSheet(scan, index, task);
    const { size, box } = layOutImage(sheet.raster, scan.paper);
    const images = await sheetAsPdfImages(sheet, task.host.codec);
    await document.addImagePage({ size, images: images.map((image) => ({ image, box })) });
    task.progress((index + 1) / sheetCount(scan));
  }
  await document.finish();
}

export async function scanSheetAsJpeg(scan: Scan, index: number, task: Task): Promise<Uint8Array> {
  return sheetAsJpeg(await renderSheet(scan, index, task), task.host.codec);
}

/** About how many bytes the scan will take, from making a few of its sheets for each kind of filter. */
export async function expectedBytes(scan: Scan, format: 'pdf' | 'jpeg', task: Task): Promise<number> {
  const groups = new Map<ScanFilter, number[]>();
  for (let index = 0; index < sheetCount(scan); index++) {
    const { filter } = scan.pages[scan.cards ? 2 * index : index]!;
    groups.set(filter, [...(groups.get(filter) ?? []), index]);
  }
  let total = 0;
  for (const indices of groups.values()) {
    const count = Math.min(indices.length, Math.ceil((SIZE_SAMPLES * indices.length) / sheetCount(scan)));
    for (let sample = 0; sample < count; sample++) {
      const sheet = await renderSheet(
        scan,
        indices[Math.floor(((sample + 0.5) * indices.length) / count)]!,
        task,
      );
      total += ((await storedBytes(sheet, format, task.host)) * indices.length) / count;
    }
  }
  return Math.round(total);
}

async function storedBytes(sheet: Sheet, format: 'pdf' | 'jpeg', { codec }: Host): Promise<number> {
  if (format === 'jpeg') return (await sheetAsJpeg(sheet, codec)).length;
  return (await sheetAsPdfImages(sheet, codec)).reduce((sum, { data }) => sum + data.length, PDF_PAGE_BYTES);
}
