// PDF.js hands JPEGs to the browser only through ImageDecoder, which WebKit lacks and an Android WebView
// hides outside HTTPS. Its own decoder takes several times as long over a scanned page.
class JpegDecoder {
  static async isTypeSupported(type: string): Promise<boolean> {
    return type === 'image/jpeg';
  }

  #jpeg?: Blob;

  constructor({ data, type }: { data: Uint8Array<ArrayBuffer>; type: string }) {
    this.#jpeg = new Blob([data], { type });
  }

  async decode(): Promise<{ image: ImageBitmap }> {
    // The PDF's colour space applies, not a profile inside the JPEG.
    return { image: await createImageBitmap(this.#jpeg as Blob, { colorSpaceConversion: 'none' }) };
  }

  close(): void {
    this.#jpeg = undefined;
  }
}

Object.assign(globalThis, { ImageDecoder: JpegDecoder });
