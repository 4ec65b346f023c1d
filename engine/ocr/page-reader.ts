import type { Host } from '../host';
import { turnRaster } from '../raster';
import { findTurn } from './find-turn';
import type { OcrPage, OcrRequest } from './ocr-page';
import { type ReadLines, startTesseract } from './tesseract';

/** What an OCR thread runs. It blocks for seconds at a time, and takes one request at once. */
export function createPageReader(loadAsset: Host['loadAsset']): (request: OcrRequest) => Promise<OcrPage> {
  let running: { code: string | undefined; readLines: ReadLines } | undefined;
  return async ({ raster, dpi, language, ...request }) => {
    if (!running || running.code !== language?.code) {
      running = { code: language?.code, readLines: await startTesseract(loadAsset, language) };
    }
    const turn = request.findTurn ? findTurn(raster, dpi, running.readLines) : 0;
    const upright = turnRaster(raster, turn);
    return {
      width: upright.width,
      height: upright.height,
      turn,
      lines: running.readLines(upright, dpi, 'page'),
    };
  };
}
