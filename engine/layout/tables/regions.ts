import { type Box, overlapX, unionOf, widthOf } from '../../geometry';
import { quantile } from '../statistics';
import { type Column, holdsValues, linesUp, meets } from './columns';
import { coverage, type Rule, rulesBetween } from './rules';
import { countOf } from './shares';
import { isValue, type Phrase, pitchOf, railsBetween, type Strip } from './strips';
import { endsOpenly, isCaption, isListLabel, isNote, isYear, startsInLowerCase } from './text-kinds';

/** The page as the search for tables without a grid sees it. */
export interface Field {
  strips: Strip[];
  rails: Rule[];
  /** Paragraphs and tables already found, which no table may run through. */
  obstacles: Box[];
}

/** What has been gathered of one table so far. */
interface Growth extends Field {
  columns: Column[];
  pitches: number[];
}

/** In ems: edges that differ by less are aligned. */
const ALIGNED = 0.3;
/** In ems: the widest step from one line of a table to the next, and to a line that fits it perfectly. */
const MAX_STEP = 3.4;
const MAX_LEAP = 5.5;
/** In ems: the widest spacing of the lines of a wrapped cell or heading. */
const MAX_LEADING = 1.6;
/** The most lines without columns, such as wrapped text and subheadings, between two with them. */
const MAX_LOOSE_LINES = 8;
const MAX_HEADER_LINES = 8;
/** A rail across this share of a table's width parts its rows. */
export const FULL_RAIL = 0.8;

/** The strips to grow tables from, likeliest first: those that line up with a strip close below. */
export function seedsOf(strips: Strip[]): Strip[] {
  const scoreOf = ({ phrases, size }: Strip, index: number): number => {
    if (phrases.length < 2 || (phrases.length === 2 && isListItem(phrases))) return 0;
    const others = strips.slice(Math.max(0, index - 1), index + 1 + MAX_LOOSE_LINES / 2);
    let best = 0;
    for (const other of others) {
      if (other.phrases === phrases || other.phrases.length < 2) continue;
      const aligned = phrases.filter((a) => other.phrases.some((b) => linesUp(b, a, ALIGNED * size)));
      if (aligned.length >= 2)
        best = Math.max(best, 2 * aligned.length + Math.min(1.5, countOf(aligned, isAmount)));
    }
    return best;
  };
  return strips
    .map((strip, index) => ({ strip, score: scoreOf(strip, index) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ strip }) => strip);
}

const isListItem = ([label, text]: Phrase[]): boolean => isListLabel(label!.text) && !isValue(text!);
const isAmount = (phrase: Phrase): boolean => isValue(phrase) && !isYear(phrase.text);

/** The run of strips around a seed that share its columns, with the header above them. */
export function growRegion(field: Field, seed: Strip): Strip[] {
  const growth: Growth = { ...field, columns: [], pitches: [] };
  absorb(growth, seed);
  const start = field.strips.indexOf(seed);
  const last = withTail(growth, walk(growth, start, 1));
  const first = withHeader(growth, walk(growth, start, -1));
  return field.strips.slice(first, last + 1);
}

const extentOf = ({ columns }: Growth): Box => ({
  left: columns[0]!.left,
  right: columns.at(-1)!.right,
  top: 0,
  bottom: 0,
});

function absorb({ columns }: Growth, strip: Strip): void {
  for (const phrase of strip.phrases) {
    const [column, second] = columns.filter((each) => meets(each, phrase));
    if (second) continue;
    if (!column) columns.push({ left: phrase.left, right: phrase.right, phrases: [phrase] });
    else {
      column.left = Math.min(column.left, phrase.left);
      column.right = Math.max(column.right, phrase.right);
      column.phrases.push(phrase);
    }
  }
  columns.sort((a, b) => a.left - b.left);
}

/** How a strip's phrases lie on the columns so far. */
function fitOf({ columns }: Growth, { phrases, size }: Strip) {
  const fit = { aligned: 0, crossing: 0, amounts: 0, headings: 0 };
  const hit = new Set<Column>();
  const tolerance = columns.slice(1).some(holdsValues) ? size : size / 2;
  for (const phrase of phrases) {
    const under = columns.filter((column) => meets(column, phrase));
    const column = under[0];
    if (!column) continue;
    const overValues = under.some((each) => each !== columns[0] && holdsValues(each));
    if (overValues && !isValue(phrase)) fit.headings++;
    if (under.length > 1) fit.crossing++;
    else if (hit.has(column)) continue;
    else if (overValues && isValue(phrase)) [fit.amounts, fit.aligned] = [fit.amounts + 1, fit.aligned + 1];
    else if (linesUp(column, phrase, tolerance) || linesUp(column.phrases.at(-1)!, phrase, ALIGNED * size))
      fit.aligned++;
    hit.add(column);
  }
  return fit;
}

function isRailed(growth: Growth, a: Strip, b: Strip): boolean {
  const { left, right } = extentOf(growth);
  const [upper, lower] = a.baseline < b.baseline ? [a, b] : [b, a];
  return coverage(railsBetween(growth.rails, upper, lower), left, right) > FULL_RAIL;
}

function isBlocked(growth: Growth, a: Strip, b: Strip): boolean {
  const { top, bottom } = unionOf([a, b]);
  const extent = extentOf(growth);
  return growth.obstacles.some(
    (box) => box.top < bottom - a.size / 2 && box.bottom > top + a.size / 2 && overlapX(box, extent) > a.size,
  );
}

/** Walks up or down from the seed, and returns the furthest strip that is a row of its table. */
function walk(growth: Growth, start: number, step: 1 | -1): number {
  const { strips, columns, pitches } = growth;
  let reached = start;
  let wideLines = 0;
  for (
    let index = start + step;
    strips[index] && Math.abs(index - reached) <= MAX_LOOSE_LINES;
    index += step
  ) {
    const [strip, previous] = [strips[index]!, strips[index - step]!];
    const pitch = pitchOf(strip, previous);
    const usual = pitches.length > 0 ? quantile(pitches.slice(-9), 0.5) : MAX_LEADING;
    const { text } = strip.phrases[0]!;
    if (isCaption(text) || isBlocked(growth, strip, previous) || pitch > Math.max(MAX_LEAP, 2 * usual)) break;

    const { aligned, crossing, amounts, headings } = fitOf(growth, strip);
    const isHeading = headings > amounts && strip.phrases.length > 1;
    if (
      pitch > Math.max(MAX_STEP, 2 * usual) &&
      (crossing > 0 || (amounts === 0 && aligned < columns.length) || isHeading)
    )
      break;
    if (isHeading && step < 0 && !isAmidRecords(growth, index))
      return isHeader(growth, strip, index) ? index : reached;
    if (step < 0 && amounts === 0 && aligned > 1 && isEmphasised(strip, growth)) return index;
    if (isHeading && step > 0 && startsAnotherTable(growth, index, reached, usual)) break;

    const isRow =
      (amounts > 0 && crossing <= aligned && (aligned > 1 || strip.phrases.length <= 3)) ||
      (aligned >= 2 && crossing <= aligned / 3 && 2 * aligned >= strip.phrases.length);
    if (isRow) {
      if (!isHeading) absorb(growth, strip);
      pitches.push(pitch);
      [reached, wideLines] = [index, 0];
    } else if (crossing > 0) {
      const isSentence =
        widthOf(strip) > 0.75 * widthOf(extentOf(growth)) && strip.phrases[0]!.words.length > 8;
      wideLines += isSentence || strip.phrases.length > 1 ? 2 : 1;
      if (wideLines > 2 || isNote(text)) break;
    }
  }
  return reached;
}

/** Words over a column of amounts are a row like any other when amounts come straight before them. */
function isAmidRecords(growth: Growth, index: number): boolean {
  const [above, strip] = [growth.strips[index - 1], growth.strips[index]!];
  if (!above || pitchOf(above, strip) > 1.15 * quantile(growth.pitches, 0.5)) return false;
  const { amounts, headings, crossing } = fitOf(growth, above);
  const isPlain =
    !strip.phrases.at(-1)!.style.bold &&
    above.phrases.some(isAmount) &&
    above.left <= strip.left + strip.size;
  return isPlain && amounts > headings && crossing === 0 && above.phrases.length > growth.columns.length / 2;
}

const isEmphasised = ({ phrases }: Strip, { columns }: Growth): boolean =>
  phrases.every((phrase) => phrase.style.bold) &&
  !columns.at(-1)!.phrases.some((phrase) => phrase.style.bold);

function isHeader(growth: Growth, strip: Strip, index: number): boolean {
  const extent = extentOf(growth);
  const within = countOf(strip.phrases, (phrase) => overlapX(phrase, extent) > -strip.size);
  const isSentence = strip.phrases.some(
    (phrase) => phrase.words.length > 8 && widthOf(phrase) > widthOf(extent) / 2,
  );
  return within >= 2 && !isSentence && pitchOf(strip, growth.strips[index + 1]!) < MAX_LEAP;
}

function startsAnotherTable(growth: Growth, index: number, reached: number, usual: number): boolean {
  const { strips, columns } = growth;
  if (!columns.some((column) => column.phrases.some(isAmount))) return false;
  const steps = strips
    .slice(reached + 1, index + 1)
    .map((strip, offset) => pitchOf(strips[reached + offset]!, strip));
  return Math.max(...steps) > 1.25 * usual;
}

/** Adds the lines that the last row wraps onto. */
function withTail(growth: Growth, last: number): number {
  const { strips, columns } = growth;
  let end = last;
  for (; strips[end + 1] && end - last < MAX_LOOSE_LINES; end++) {
    const [above, strip] = [strips[end]!, strips[end + 1]!];
    const { text, left, style } = strip.phrases[0]!;
    const fits =
      fitOf(growth, strip).crossing === 0 && strip.phrases.every((p) => columns.some((c) => meets(c, p)));
    if (!fits || pitchOf(above, strip) > MAX_LEADING + 0.15 || isNote(text) || isCaption(text)) break;
    if (isRailed(growth, above, strip) || isBlocked(growth, above, strip)) break;
    const isCloser = pitchOf(above, strip) < quantile(growth.pitches, 0.75) - 0.15;
    const runsOn = startsInLowerCase(text) || left > Math.min(above.left + style.size / 2, columns[0]!.right);
    if (!isCloser && !runsOn && !hasRail(growth, strip.baseline, strip.baseline + 2.5 * strip.size)) break;
  }
  return end;
}

function hasRail(growth: Growth, low: number, high: number): boolean {
  const { left, right } = extentOf(growth);
  return coverage(rulesBetween(growth.rails, low, high), left, right) > FULL_RAIL;
}

/** Adds the upper lines of the header, which follow the columns only loosely. */
function withHeader(growth: Growth, first: number): number {
  let start = first;
  while (start > 0 && first - start < MAX_HEADER_LINES && extendsHeader(growth, start - 1)) start--;
  return start;
}

function extendsHeader(growth: Growth, index: number): boolean {
  const { strips, columns } = growth;
  const [strip, below] = [strips[index]!, strips[index + 1]!];
  const { phrases, size } = strip;
  const extent = extentOf(growth);
  const pitch = pitchOf(strip, below);
  if (isCaption(phrases[0]!.text) || isBlocked(growth, strip, below) || size > 1.25 * below.size)
    return false;
  if (phrases.some((phrase) => overlapX(phrase, extent) < -2 * size)) return false;

  const clearsLabels = strip.left > columns[0]!.right;
  const overhead = rulesBetween(growth.rails, strip.baseline - 3.5 * size, strip.baseline - size / 2);
  const isBoxedIn =
    coverage(overhead, clearsLabels ? Math.min(strip.left, extent.right - size) : extent.left, extent.right) >
    FULL_RAIL;
  if (isRailed(growth, strip, below)) {
    const { crossing, aligned } = fitOf(growth, strip);
    const namesColumns = phrases.length > 1 && crossing === 0 && aligned > columns.length / 2;
    return (
      pitch < MAX_STEP &&
      (namesColumns || (isBoxedIn && (clearsLabels || (phrases.length > 2 && crossing === 0))))
    );
  }
  const isUnderlined = railsBetween(growth.rails, strip, below).some(
    (rail) => rail.from > columns[0]!.left + size,
  );
  if (pitch > (isBoxedIn || isUnderlined ? MAX_STEP : MAX_LEADING + 0.3)) return false;
  if (clearsLabels && (phrases.length > 1 || isBoxedIn || isUnderlined)) return true;
  if (phrases.some((phrase) => meets(columns[0]!, phrase) && columns[1] && meets(columns[1], phrase)))
    return false;
  if (phrases.length > 1) return !phrases[0]!.text.endsWith(':');

  const phrase = phrases[0]!;
  const wrapsOnto = below.phrases.some(
    (other) => other.style === phrase.style && linesUp(other, phrase, ALIGNED * size),
  );
  if (clearsLabels)
    return wrapsOnto || (below.phrases.at(-1)!.style.size === size && !phrase.text.startsWith('('));
  return (
    isBoxedIn ||
    pitch < 0.9 ||
    (wrapsOnto && (endsOpenly(phrase.text) || startsInLowerCase(below.phrases[0]!.text)))
  );
}
