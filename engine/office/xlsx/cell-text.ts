import { groupLines } from '../../layout/lines';
import type { Run } from '../../layout/model';
import { isBullet } from '../../layout/tables/text-kinds';
import { runsOf } from '../../layout/text';
import type { Word } from '../../pdf/page-content';

/** In ems: wider than the space that groups thousands. */
const GROUP_GAP = 0.7;
const PLAIN = '0123456789+-()';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾';

/** A footnote's number must not become one more digit of the amount before it. */
const textOfRun = ({ text, script }: Run): string =>
  script === 'super' ? text.replace(/[\d+\-()]/g, (character) => RAISED[PLAIN.indexOf(character)]!) : text;

/** Wrapped lines are joined. Bullets, and numbers that would run together, start a new line. */
export const cellText = (words: Word[]): string =>
  (words.length === 1 ? words[0]!.text : joinWords(words)).replace(/\p{Zs}+/gu, ' ').trim();

function joinWords(words: Word[]): string {
  const lines = groupLines(words.filter((word) => word.angle === 0));
  const tabbed = new Set<Word>();
  let last: Word | undefined;
  for (const line of lines) {
    for (const word of line.words) {
      const startsLine = word === line.words[0];
      if (last && /\d$/.test(last.text) && /^\d/.test(word.text)) {
        if (startsLine || word.left - last.right > GROUP_GAP * line.size) tabbed.add(word);
      } else if (last && startsLine && isBullet(word.text)) tabbed.add(word);
      last = word;
    }
  }
  const upright = runsOf(lines, { tabbed }).map(textOfRun).join('').replaceAll('\t', '\n');
  const turned = words.filter((word) => word.angle !== 0).map((word) => word.text);
  return [upright, ...turned].join(' ');
}
