import * as v from 'valibot';

/**
 * Languages that OCR can read besides English, which is bundled, by Tesseract's code. A server offers those
 * whose `@tesseract.js-data/<code>` package is installed beside it.
 */
export const OCR_LANGUAGE_NAMES = {
  chi_sim: 'Chinese (Simplified)',
  chi_tra: 'Chinese (Traditional)',
  nld: 'Dutch',
  fra: 'French',
  deu: 'German',
  ind: 'Indonesian',
  ita: 'Italian',
  jpn: 'Japanese',
  kor: 'Korean',
  pol: 'Polish',
  por: 'Portuguese',
  rus: 'Russian',
  spa: 'Spanish',
  tur: 'Turkish',
  ukr: 'Ukrainian',
  vie: 'Vietnamese',
};

export type OcrLanguageCode = keyof typeof OCR_LANGUAGE_NAMES;
export const OcrLanguageCode = v.picklist(Object.keys(OCR_LANGUAGE_NAMES) as OcrLanguageCode[]);
