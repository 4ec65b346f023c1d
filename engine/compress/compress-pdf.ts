import { EngineError } from '../errors';
import { type ByteSource, type OutputFile, subtask, type Task } from '../host';
import { isSigned } from '../merge/catalog/fields';
import { assertReadableSize } from '../pdf/opening-errors';
import { Draft } from './draft';
import { type CompressLevel, LEVELS, QUALITY_LADDER } from './levels';

export type CompressGoal = { level: CompressLevel } | { maxBytes: number };

export interface CompressRequest {
  source: ByteSource;
  goal: CompressGoal;
  /** The result is locked just as the source is. */
  password?: string;
}

export interface CompressReport {
  /** Only `compressed` writes anything. */
  outcome: 'compressed' | 'already-optimised' | 'already-fits' | 'cannot-fit';
  originalBytes: number;
  /** For `cannot-fit`, the smallest size that is still legible. */
  resultBytes: number;
  /** The source has a digital signature, which does not hold for the result. */
  breaksSignature: boolean;
  /** The page, counted from 1, on which the most was saved, and so the one to look at. */
  mostChangedPage?: number;
}

async function atLevel(draft: Draft, level: CompressLevel, task: Task): Promise<number> {
  await draft.setQuality(LEVELS[level], subtask(task, 0, 0.65));
  return draft.verify(subtask(task, 0.65, 1));
}

/** Bisects the ladder for the best quality that fits; failing that, it stops on the lowest rung. */
async function underSize(draft: Draft, maxBytes: number, task: Task): Promise<number> {
  const qualities = [undefined, ...QUALITY_LADDER];
  const steps = Math.ceil(Math.log2(qualities.length)) + 2;
  let step = 0;
  const nextStep = (): Task => subtask(task, Math.min(1, step / steps), Math.min(1, ++step / steps));
  let [best, worst, current] = [0, qualities.length - 1, -1];
  for (;;) {
    while (best < worst) {
      current = (best + worst) >> 1;
      if ((await draft.setQuality(qualities[current], nextStep())) <= maxBytes) worst = current;
      else best = current + 1;
    }
    if (current !== best) await draft.setQuality(qualities[best], nextStep());
    const size = await draft.verify(nextStep());
    if (size <= maxBytes || best === qualities.length - 1) return size;
    // The comparison put some images back as they were, so the rest must give more.
    [best, worst, current] = [best + 1, qualities.length - 1, -1];
  }
}

/** Makes a smaller copy of a PDF in which every page has been compared with the original. */
export async function compressPdf(
  { source, goal, password = '' }: CompressRequest,
  output: OutputFile,
  task: Task,
): Promise<CompressReport> {
  assertReadableSize(source);
  const draft = await Draft.open(source, password, subtask(task, 0, 0.15));
  const unchanged = { originalBytes: source.size, resultBytes: source.size, breaksSignature: false };
  const work = subtask(task, 0.15, 0.98);

  let size: number;
  if ('level' in goal) {
    size = await atLevel(draft, goal.level, work);
    if (percentSaved(source.size, size) < 1) return { ...unchanged, outcome: 'already-optimised' };
  } else {
    if (source.size <= goal.maxBytes) return { ...unchanged, outcome: 'already-fits' };
    size = await underSize(draft, goal.maxBytes, work);
    if (size > goal.maxBytes)
      return { ...unchanged, outcome: 'cannot-fit', resultBytes: Math.min(size, source.size) };
  }

  await output.write(draft.bytes);
  if ((await output.reopen()).size !== size)
    throw new EngineError('check-failed', source.name, 'The compressed copy could not be saved whole');
  task.progress(1);
  return {
    outcome: 'compressed',
    originalBytes: source.size,
    resultBytes: size,
    breaksSignature: isSigned(draft.pdf),
    mostChangedPage: draft.mostChangedPage + 1,
  };
}

export const percentSaved = (originalBytes: number, resultBytes: number): number =>
  Math.round(((originalBytes - resultBytes) / originalBytes) * 100);
