import * as v from 'valibot';
import { LentFile } from '../file-access';
import { ConversionReport, Target } from '../jobs';

export const convertMethods = {
  convert: {
    params: v.object({ file: LentFile, target: Target, password: v.optional(v.string()) }),
    result: v.object({ result: LentFile, report: ConversionReport }),
  },
};
