import { statSync } from 'node:fs';
import { Hono } from 'hono';
import { CodedError } from '#contract/errors';
import type { OcrLanguageList } from '#contract/http';
import { OcrLanguageCode } from '#contract/ocr-languages';
import { packageFile } from '../node-host/package-file';
import { sendFile } from './send-file';

function installedData(code: OcrLanguageCode): string | undefined {
  try {
    return packageFile(`@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'MODULE_NOT_FOUND') return undefined;
    throw error;
  }
}

/** Offers the app the OCR languages whose packages the operator has installed. */
export function ocrRoutes(): Hono {
  const languages = OcrLanguageCode.options.flatMap((code) => {
    const path = installedData(code);
    return path ? [{ code, path, bytes: statSync(path).size }] : [];
  });
  return new Hono()
    .get('/', (c) => c.json(languages.map(({ code, bytes }) => ({ code, bytes })) satisfies OcrLanguageList))
    .get('/:code', (c) => {
      const language = languages.find(({ code }) => code === c.req.param('code'));
      if (!language) throw new CodedError('not-found', 'This server does not have this language');
      return sendFile(c, language.path);
    });
}
