// The private parts of PDF.js that scripts/pdfjs-internals.ts exports, as far as this folder uses them.
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs' {
  export class Ref {
    num: number;
    gen: number;
  }

  export class Dict {
    get(key: string): unknown;
    getAsync(key: string): Promise<unknown>;
    has(key: string): boolean;
  }

  export class Catalog {
    toplevelPagesDict: Dict;
    xref: { fetchAsync(ref: Ref): Promise<unknown> };
    getPageDict(index: number): Promise<[Dict, Ref | null]>;
    getPageIndex(ref: Ref): Promise<number>;
  }

  export class ChunkedStream {
    end: number;
    manager: { requestRange(begin: number, end: number): Promise<void> };
    makeSubStream(start: number, length: number, dict?: Dict | null): ChunkedStream;
    getBaseStreams(): ChunkedStream[] | null;
  }

  export interface LoadedFont {
    loadedName: string;
    font: { _glyphCache?: Record<number, { unicode: string; width: number }> };
  }

  export class PartialEvaluator {
    buildPaintImageXObject(options: { image: { dict: Dict } }): Promise<void>;
    loadFont(...options: unknown[]): Promise<LoadedFont>;
  }
}
