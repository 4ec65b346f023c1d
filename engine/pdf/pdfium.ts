import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Host } from '../host';

/** PDFium's C functions, called directly: the package's typed wrappers are three times slower. */
export type PdfiumCalls = {
  [Name in keyof WrappedPdfiumModule as WrappedPdfiumModule[Name] extends (...args: never[]) => unknown
    ? Name
    : never]: (...args: number[]) => number;
} & { malloc(size: number): number; free(pointer: number): void };

/** The views are replaced whenever the heap grows, so never keep one across a call. */
export interface PdfiumMemory {
  HEAPU8: Uint8Array;
  HEAP32: Int32Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
  addFunction(callback: (a: number, b: number, c: number, d: number) => number, signature: string): number;
  removeFunction(pointer: number): void;
}

export interface Pdfium {
  readonly calls: PdfiumCalls;
  readonly memory: PdfiumMemory;
}

let instance: Promise<Pdfium> | undefined;

export function loadPdfium(host: Host): Promise<Pdfium> {
  instance ??= start(host);
  return instance;
}

async function start(host: Host): Promise<Pdfium> {
  const wasm = await host.loadAsset('pdfium.wasm');
  const module = await init({
    wasmBinary: wasm as unknown as ArrayBuffer,
    locateFile: (path: string) => path,
  });
  module.PDFiumExt_Init();
  return {
    calls: module.pdfium.wasmExports as unknown as PdfiumCalls,
    memory: module.pdfium as unknown as PdfiumMemory,
  };
}

/** Lends `size` bytes of PDFium's heap for the length of `use`. */
export function withHeap<T>({ calls }: Pdfium, size: number, use: (pointer: number) => T): T {
  const pointer = calls.malloc(size) >>> 0;
  if (pointer === 0) throw new RangeError('PDFium is out of memory');
  try {
    return use(pointer);
  } finally {
    calls.free(pointer);
  }
}
