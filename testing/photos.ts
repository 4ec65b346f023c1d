import sharp from 'sharp';

function noise(length: number, seed: number) {
  const data = new Uint8Array(length);
  for (let at = 0, state = Math.imul(seed + 1, 0x9e3779b1); at < length; at++) {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    data[at] = state >>> 24;
  }
  return data;
}

/** RGB pixels with detail at every scale, which cost a JPEG about what a photograph's do. */
export async function photoPixels(width: number, height: number, seed = 0) {
  const data = new Uint8Array(width * height * 3);
  const layers = [
    { cell: 200, weight: 0.55, channels: 3 },
    { cell: 24, weight: 0.2, channels: 3 },
    { cell: 6, weight: 0.15, channels: 1 },
    { cell: 2, weight: 0.1, channels: 1 },
  ] as const;
  for (const { cell, weight, channels } of layers) {
    const raw = { width: Math.ceil(width / cell), height: Math.ceil(height / cell), channels };
    const layer = await sharp(noise(raw.width * raw.height * channels, seed * 1000 + cell), { raw })
      .resize(width, height, { fit: 'fill' })
      .raw()
      .toBuffer();
    for (let at = 0; at < data.length; at++) data[at]! += layer[at]! * weight;
  }
  return { width, height, channels: 3 as const, data };
}

/** Different photographs as JPEG images for `imagePdf`, cut from one to save time. */
export async function storedPhotos(count: number, width: number, height: number, quality = 90) {
  const { data, ...raw } = await photoPixels(width + count, height);
  const entries = {
    Width: width,
    Height: height,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
  };
  return Promise.all(
    Array.from({ length: count }, async (_, left) => ({
      bytes: await sharp(data, { raw })
        .extract({ left, top: 0, width, height })
        .jpeg({ quality, optimiseCoding: false })
        .toBuffer(),
      entries,
    })),
  );
}
