import { readFile } from 'node:fs/promises';
import type { EngineAsset, Host } from '#engine/host';
import { packageFile } from './package-file';
import { sharpCodec } from './sharp-codec';

const ASSET_FILES: Record<EngineAsset, string> = {
  'pdfium.wasm': '@embedpdf/pdfium/pdfium.wasm',
};

export const nodeHost: Host = {
  codec: sharpCodec,
  loadAsset: (name) => readFile(packageFile(ASSET_FILES[name])),
};
