import type { Host } from '#engine/host';
import { createPageReader } from '#engine/ocr/page-reader';
import { type CallApp, readAsset } from '../../bridge/app-files';
import { canvasCodec } from './canvas-codec';
import { exactCodec } from './exact-codec';

export function createWorkbenchHost(callApp: CallApp): Host {
  const loadAsset: Host['loadAsset'] = (name) => readAsset(callApp, name);
  return {
    codec: canvasCodec,
    exactCodec,
    // OCR has a worker to itself here, which the app cancels by ending it.
    ocr: { concurrency: 1, read: createPageReader(loadAsset) },
    loadAsset,
  };
}
