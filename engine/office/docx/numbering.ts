import type { List, ListLevel } from '../../layout/blocks';
import type { FontBook } from '../../layout/fonts/font-book';
import { escapeXml } from '../ooxml/xml';
import { formatOf, formatXml } from './run-format';
import { indentXml, NAMESPACES, setting } from './wordml';

const LEVELS = 9;
/** In points, for the levels that the PDF does not use but its editor may. */
const LEVEL_STEP = 18;
/** Bullets that every text font has; the others are set in Office's symbol font. */
const COMMON_BULLET = /^[-–—•*+o·▪●○◦■□►]$/;

export class Numbering {
  readonly #ids = new Map<List, number>();

  constructor(readonly fonts: FontBook) {}

  idOf(list: List): number {
    if (!this.#ids.has(list)) this.#ids.set(list, this.#ids.size + 1);
    return this.#ids.get(list)!;
  }

  toXml(): string {
    const definitions = new Map<string, number>();
    let abstracts = '';
    let instances = '';
    for (const [list, id] of this.#ids) {
      const levels = Array.from({ length: LEVELS }, (_, at) => this.#levelXml(levelAt(list, at), at)).join(
        '',
      );
      // Lists that share a definition share its counters, which only bullets can afford.
      const key = list.levels.every((level) => !level || level.format === 'bullet') ? levels : String(id);
      if (!definitions.has(key)) {
        definitions.set(key, id);
        abstracts += `<w:abstractNum w:abstractNumId="${id}">${setting('multiLevelType', 'multilevel')}${levels}</w:abstractNum>`;
      }
      instances += `<w:num w:numId="${id}">${setting('abstractNumId', definitions.get(key)!)}</w:num>`;
    }
    return `<w:numbering ${NAMESPACES}>${abstracts}${instances}</w:numbering>`;
  }

  #levelXml({ format, template, start, style, indent, hanging, separator }: ListLevel, at: number): string {
    const look = formatOf(style, this.fonts);
    if (format === 'bullet') {
      look.font = COMMON_BULLET.test(template) ? 'Arial' : 'Segoe UI Symbol';
      look.scale = 100;
    }
    // Left unsaid, a marker would take on the weight and colour of its paragraph.
    const unlike = { ...look, font: '', bold: !look.bold, italic: !look.italic, colour: '', size: 0 };
    const suffix = separator === 'tab' ? '' : setting('suff', separator);
    return `<w:lvl w:ilvl="${at}">${setting('start', start)}${setting('numFmt', format)}${suffix}${setting('lvlText', escapeXml(template))}${setting('lvlJc', 'left')}<w:pPr>${indentXml(indent, 0, -hanging)}</w:pPr><w:rPr>${formatXml(look, unlike)}</w:rPr></w:lvl>`;
  }
}

function levelAt({ levels }: List, at: number): ListLevel {
  if (levels[at]) return levels[at];
  const above = levels.findLastIndex((level, index) => level && index < at);
  const nearest = above < 0 ? levels.findIndex(Boolean) : above;
  const model = levels[nearest]!;
  const indent = Math.max(LEVEL_STEP, model.indent + LEVEL_STEP * (at - nearest));
  const numbered = { format: 'decimal', template: `%${at + 1}.` } as const;
  return {
    ...model,
    ...(model.format !== 'bullet' && numbered),
    start: 1,
    indent,
    hanging: LEVEL_STEP,
    separator: 'tab',
  };
}
