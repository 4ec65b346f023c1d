import * as v from 'valibot';
import { LentFile } from '../file-access';
import { CompressionReport, Level } from '../jobs';

export const CompressGoal = v.union([v.object({ level: Level }), v.object({ maxBytes: v.number() })]);
export type CompressGoal = v.InferOutput<typeof CompressGoal>;

export const compressMethods = {
  /** `result` is of no use unless the outcome is `compressed`. */
  compress: {
    params: v.object({ file: LentFile, goal: CompressGoal, password: v.optional(v.string()) }),
    result: v.object({ result: LentFile, report: CompressionReport }),
  },
};
