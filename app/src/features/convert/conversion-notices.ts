import type { ConversionReport } from '#contract/jobs';

const MOST_RANGES = 8;

/** "page 3", or "pages 1–4, 7". */
export function describePages(pages: number[]): string {
  const ranges: [number, number][] = [];
  for (const page of pages) {
    const last = ranges.at(-1);
    if (last?.[1] === page - 1) last[1] = page;
    else ranges.push([page, page]);
  }
  const shown = ranges
    .slice(0, MOST_RANGES)
    .map(([first, last]) => (first === last ? first : `${first}–${last}`));
  return `page${pages.length > 1 ? 's' : ''} ${shown.join(', ')}${ranges.length > MOST_RANGES ? ' and more' : ''}`;
}

/** What the user should check before relying on a converted file. */
export function noticesFor({
  notices,
  ocrPages,
  doubtfulPages,
}: ConversionReport): { title: string; detail: string }[] {
  return [
    notices.includes('no-table') && {
      title: 'No table was found',
      detail: 'The workbook holds the PDF’s text instead. Word may suit it better.',
    },
    ocrPages.length > 0 && {
      title: 'Text was read from a scan',
      detail: `Check names and numbers on ${describePages(ocrPages)}: text recognition can misread them.`,
    },
    doubtfulPages.length > 0 && {
      title: 'Compare with the PDF',
      detail: `The text or layout of ${describePages(doubtfulPages)} may not have come across exactly.`,
    },
  ].filter((notice) => notice !== false);
}
