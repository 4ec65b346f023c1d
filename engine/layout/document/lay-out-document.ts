import type { PageContent, TextStyle } from '../../pdf/page-content';
import type { Block, PageSetup, Section } from '../blocks';
import type { FontBook } from '../fonts/font-book';
import { findColumns } from '../page/columns';
import { linesIn } from '../page/items';
import { layOutPage, type PageLayout, settlePage } from '../page/page-layout';
import { PICTURE_STYLE, type PreparedPage, preparePage } from '../page/prepare-page';
import { separateRunningHeads } from '../page/running-heads';
import { groupSlices } from '../page/slice-groups';
import { commonest, isNear } from '../statistics';
import { fitLines } from './fit-lines';
import { Flow } from './flow';
import { HeadSets } from './head-sets';
import { HeadingFinder } from './headings';
import { learnHyphens } from './hyphens';
import { dropStrayMarkers, ListBuilder } from './lists';
import { pageSetupOf, sideMargins } from './margins';
import { paragraphsIn } from './walk';

/** Margins, running heads and the body font are learnt from this many pages at a time. */
const BATCH_PAGES = 32;
/** The end of a full batch waits for the next, so that no batch is too short to learn from. */
const CARRIED_PAGES = 4;

export interface DocumentPart {
  /** Pages whose pictures the items, or later ones, may show. */
  pages: PreparedPage[];
  items: (Section | Block)[];
  /** The style of most of the text. */
  body: TextStyle;
}

/** Turns pages into one flowing document, a batch at a time, so that memory does not grow with its length. */
export async function* layOutDocument(
  pages: AsyncIterable<PageContent>,
  fonts: FontBook,
): AsyncGenerator<DocumentPart> {
  const document = new DocumentLayout(fonts);
  let batch: PreparedPage[] = [];
  for await (const page of pages) {
    if (batch[0] && !isSameSize(batch[0], page)) yield document.add(batch.splice(0));
    fonts.learn(page.words);
    batch.push(preparePage(page));
    if (batch.length === BATCH_PAGES) {
      yield document.add(batch, BATCH_PAGES - CARRIED_PAGES);
      batch = batch.slice(-CARRIED_PAGES);
    }
  }
  if (batch.length > 0) yield document.add(batch);
  yield document.finish();
}

type Size = Pick<PageSetup, 'width' | 'height'>;

const isSameSize = (a: Size, b: Size): boolean =>
  isNear(a.width, b.width, 3) && isNear(a.height, b.height, 3);

class DocumentLayout {
  readonly #flow = new Flow();
  readonly #headings = new HeadingFinder();
  readonly #headSets = new HeadSets();
  readonly #lists = new ListBuilder();
  #setup?: PageSetup;
  #body = PICTURE_STYLE;

  constructor(readonly fonts: FontBook) {}

  /** Lays out the first `count` of these pages, which are of one size. */
  add(known: PreparedPage[], count = known.length): DocumentPart {
    const pages = known.slice(0, count);
    this.#body = bodyStyleOf(pages) ?? this.#body;
    const em = this.#body.size;
    const parts = separateRunningHeads(known, em).slice(0, count);
    const items = parts.flatMap((part) => part.body);
    const hyphenRule = learnHyphens(linesIn(items));
    const previous = this.#setup && isSameSize(this.#setup, pages[0]!) ? this.#setup : undefined;
    const margins = sideMargins(items, pages[0]!.width, em);
    const keepsSides =
      previous &&
      isNear(previous.body.left, margins.left, em) &&
      isNear(previous.body.right, margins.right, em);
    const frame = keepsSides ? { left: previous.body.left, right: previous.body.right } : margins;
    const groups = groupSlices(
      parts.map((part) => findColumns(part.body, em)),
      frame,
      em,
    );
    const layouts = pages.map((page, at) =>
      layOutPage(page, parts[at]!, groups[at]!, frame, { em, hyphenRule }),
    );

    const blocks = layouts.flatMap(blocksOf);
    dropStrayMarkers(paragraphsIn(blocks), hyphenRule);
    this.#headings.mark(blocks, this.#body);
    const own = pageSetupOf(layouts, frame, em);
    const isHeld =
      keepsSides &&
      own.body.top > previous.body.top - em / 2 &&
      own.body.bottom < previous.body.bottom + em / 2;
    const setup = isHeld ? previous : own;
    this.#setup = setup;
    const heads = this.#headSets.assign(layouts, !isHeld);
    const final = layouts.flatMap((layout, at) => {
      settlePage(layout, setup);
      return this.#flow.add(layout, { setup, heads: heads[at]!, em, hyphenRule });
    });
    return this.#complete(pages, final);
  }

  finish(): DocumentPart {
    return this.#complete([], this.#flow.finish());
  }

  #complete(pages: PreparedPage[], items: DocumentPart['items']): DocumentPart {
    for (const paragraph of paragraphsIn(items.filter((item) => item.kind !== 'section'))) {
      this.#lists.add(paragraph);
      fitLines(paragraph, this.fonts);
      for (const { note } of paragraph.runs)
        for (const block of note?.blocks ?? []) fitLines(block, this.fonts);
    }
    return { pages, items, body: this.#body };
  }
}

const blocksOf = ({ bands }: PageLayout): Block[] => bands.flat().flatMap((column) => column.blocks);

/** The style of most running text, or of the tables where there is little else. */
function bodyStyleOf(pages: PreparedPage[]): TextStyle | undefined {
  const items = pages.flatMap((page) => page.items);
  const prose = linesIn(items).flatMap((line) => line.words);
  const cells =
    prose.length > 60 * pages.length
      ? []
      : items.flatMap((item) => (item.kind === 'table' ? item.table.cells : []));
  const words = [...prose, ...cells.flatMap((cell) => cell.words)];
  const size = commonest(
    words,
    (word) => word.style.size,
    (word) => word.text.length,
  );
  return commonest(
    words,
    (word) => word.style,
    (word) => (word.style.size === size ? word.text.length : 0),
  );
}
