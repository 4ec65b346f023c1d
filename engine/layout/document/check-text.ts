import type { Block } from '../blocks';
import { wordsOf } from '../page/items';
import type { PageLayout } from '../page/page-layout';
import { sumOf } from '../statistics';
import { blocksIn, paragraphsIn } from './walk';

/** Counts letters, and leaves out the ASCII digits and punctuation that page numbers, labels and leaders change. */
function weigh({ text }: { text: string }): number {
  let count = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (
      (code > 0x40 && code < 0x5b) ||
      (code > 0x60 && code < 0x7b) ||
      (code > 0xbf && code < 0x2000) ||
      (code > 0x3040 && code < 0xd800)
    )
      count++;
  }
  return count;
}

function weighBlocks(blocks: Block[]): number {
  return sumOf(paragraphsIn(blocks), ({ runs, marker }) => sumOf(runs, weigh) + (marker ? weigh(marker) : 0));
}

/** Footnote labels such as `iv` are written by Word and not by us. */
const ALLOWANCE = 12;

/** Whether the page's blocks hold all of its text. */
export function keepsText({ page, bands, heads, floats }: PageLayout): boolean {
  const printed = sumOf(page.items.flatMap(wordsOf), weigh) + sumOf(page.slanted, weigh);
  const blocks = [
    ...bands.flat().flatMap((column) => column.blocks),
    ...(heads.header?.blocks ?? []),
    ...(heads.footer?.blocks ?? []),
    ...floats.flatMap(blocksIn),
  ];
  return weighBlocks(blocks) >= printed - Math.min(ALLOWANCE, printed / 50);
}
