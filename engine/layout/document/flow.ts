import type { Block, PageSetup, Section } from '../blocks';
import type { Frame } from '../model';
import { emptyBlock } from '../page/floats';
import type { Column, PageLayout } from '../page/page-layout';
import { isNear } from '../statistics';
import type { HyphenRule } from '../text';
import { FULL, joinColumns } from './joins';

/** In points: columns this alike are the same. */
const SAME_LENGTH = 3;

export interface PageContext {
  setup: PageSetup;
  heads: Section['heads'];
  em: number;
  hyphenRule: HyphenRule;
}

const sameFrames = (a: Frame[], b: Frame[]): boolean =>
  a.length === b.length &&
  a.every(
    (frame, at) =>
      isNear(frame.left, b[at]!.left, SAME_LENGTH) && isNear(frame.right, b[at]!.right, SAME_LENGTH),
  );

/** Strings pages together into sections of flowing blocks. It holds one page back, which the next may join. */
export class Flow {
  #held: (Section | Column)[] = [];
  #previous?: { context: PageContext; band: Column[] };
  #pageNumber = 0;

  /** Returns what is now final. */
  add({ bands: printed, number, page }: PageLayout, context: PageContext): (Section | Block)[] {
    const { setup, heads, em, hyphenRule } = context;
    const roomIn = (column: Column): number => setup.body.bottom - column.bottom - column.notesHeight;
    const bands = [...printed];
    const first = bands[0]![0]!.blocks[0];
    if (first) first.startsPages = [page.index];
    const restarts = number !== undefined && number.value !== this.#pageNumber + 1;
    this.#pageNumber = number?.value ?? this.#pageNumber + 1;

    const previous = this.#previous;
    const hasSameHeads = previous?.context.heads === heads;
    const carriesOn =
      hasSameHeads &&
      previous.context.setup === setup &&
      !restarts &&
      sameFrames(framesOf(previous.band), framesOf(bands[0]!));
    if (carriesOn) {
      const last = previous.band.at(-1)!;
      joinColumns(last, bands[0]![0]!, { kind: 'page', room: roomIn(last), em, hyphenRule });
    }
    for (const band of printed) {
      const isLast = band === printed.at(-1);
      const joinsEarly = band.slice(1).map((column, at) => {
        const room = isLast ? roomIn(band[at]!) : Infinity;
        return joinColumns(band[at]!, column, { kind: 'column', room, em, hyphenRule }) && room > FULL * em;
      });
      // Word balances columns only when another section follows them on the page.
      if (isLast && joinsEarly.includes(true)) {
        const bottom = Math.max(...band.map((column) => column.bottom));
        bands.push([{ frame: setup.body, blocks: [emptyBlock(setup.body, bottom)], bottom, notesHeight: 0 }]);
      }
    }

    const final = this.finish();
    this.#held = bands.flatMap((band, at) => {
      if (at === 0 && carriesOn) return band;
      const section: Section = {
        kind: 'section',
        startsPage: at === 0,
        setup,
        columns: framesOf(band),
        heads: hasSameHeads ? { ...heads, first: undefined } : heads,
        numberFormat: number?.format,
        firstNumber: at === 0 && restarts ? number.value : undefined,
      };
      return [section, ...band];
    });
    this.#previous = { context, band: bands.at(-1)! };
    return final;
  }

  finish(): (Section | Block)[] {
    return this.#held
      .splice(0)
      .flatMap<Section | Block>((entry) => ('kind' in entry ? [entry] : entry.blocks));
  }
}

const framesOf = (band: Column[]): Frame[] => band.map((column) => column.frame);
