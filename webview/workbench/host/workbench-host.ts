import type { Host } from '#engine/host';
import { type CallApp, readAsset } from '../../bridge/app-files';
import { canvasCodec } from './canvas-codec';

export function createWorkbenchHost(callApp: CallApp): Host {
  return {
    codec: canvasCodec,
    ocr: { concurrency: 1, read: () => Promise.reject(new Error('Text recognition is not available here')) },
    loadAsset: (name) => readAsset(callApp, name),
  };
}
