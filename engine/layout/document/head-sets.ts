import type { RunningHeads, Section } from '../blocks';
import type { PageLayout } from '../page/page-layout';

type HeadSet = Section['heads'];

const keyOf = (heads: RunningHeads): string => `${heads.header?.key ?? ''}\n${heads.footer?.key ?? ''}`;

/** Finds for each page a section's set of headers and footers, changing sets as seldom as it can. */
export class HeadSets {
  #current?: HeadSet;
  #pageNumber = 0;
  /** Word has this as a setting of the whole document, so the first pages with heads decide it. */
  #alternates?: boolean;

  assign(layouts: PageLayout[], isNewSetup: boolean): HeadSet[] {
    const keys = layouts.map((layout) => keyOf(layout.heads));
    if (layouts.some(({ heads }) => heads.header || heads.footer)) {
      const alternating = keys.filter((key, at) => key === keys[at + 2] && key !== keys[at + 1]).length;
      this.#alternates ??= keys.length > 3 && alternating >= (keys.length - 2) / 3;
    }
    if (isNewSetup) this.#current = undefined;
    return layouts.map(({ heads, number }, at) => {
      this.#pageNumber = number?.value ?? this.#pageNumber + 1;
      const isEven = Boolean(this.#alternates) && this.#pageNumber % 2 === 0;
      const expected = isEven ? this.#current?.even : this.#current?.usual;
      if (expected && keyOf(expected) === keys[at]) return this.#current!;
      const later = layouts[at + (this.#alternates ? 2 : 1)]?.heads ?? heads;
      const facing = layouts[at + 1]?.heads ?? heads;
      const first = keyOf(later) === keys[at] ? undefined : heads;
      const same = first ? later : heads;
      const [usual, even] = isEven ? [facing, same] : [same, this.#alternates ? facing : undefined];
      this.#current = { usual, even, first };
      return this.#current;
    });
  }
}
