export interface RowLayout {
  columns: number;
  colours: number;
  bits: number;
}

export const rowBytesOf = ({ columns, colours, bits }: RowLayout): number =>
  Math.ceil((columns * colours * bits) / 8);

function paeth(left: number, above: number, corner: number): number {
  const toLeft = Math.abs(above - corner);
  const toAbove = Math.abs(left - corner);
  const toCorner = Math.abs(left + above - 2 * corner);
  if (toLeft <= toAbove && toLeft <= toCorner) return left;
  return toAbove <= toCorner ? above : corner;
}

/** Undoes PNG's filters: each row of `data` starts with a byte that names its own. */
export function undoPngPredictor(data: Uint8Array, layout: RowLayout): Uint8Array {
  const rowBytes = rowBytesOf(layout);
  const step = Math.ceil((layout.colours * layout.bits) / 8);
  const rows = Math.floor(data.length / (rowBytes + 1));
  const samples = new Uint8Array(rows * rowBytes);
  let above = new Uint8Array(rows && rowBytes);
  for (let y = 0; y < rows; y++) {
    const start = y * (rowBytes + 1);
    const row = samples.subarray(y * rowBytes, (y + 1) * rowBytes);
    row.set(data.subarray(start + 1, start + 1 + rowBytes));
    switch (data[start]) {
      case 1:
        for (let x = step; x < rowBytes; x++) row[x]! += row[x - step]!;
        break;
      case 2:
        for (let x = 0; x < rowBytes; x++) row[x]! += above[x]!;
        break;
      case 3:
        for (let x = 0; x < rowBytes; x++) row[x]! += ((x < step ? 0 : row[x - step]!) + above[x]!) >> 1;
        break;
      case 4:
        for (let x = 0; x < step; x++) row[x]! += above[x]!;
        for (let x = step; x < rowBytes; x++) row[x]! += paeth(row[x - step]!, above[x]!, above[x - step]!);
        break;
    }
    above = row;
  }
  return samples;
}

/** Filters every row with Paeth's predictor, which suits photographs and drawings alike. */
export function applyPngPredictor(samples: Uint8Array, layout: RowLayout): Uint8Array {
  const rowBytes = rowBytesOf(layout);
  const step = Math.ceil((layout.colours * layout.bits) / 8);
  const data = new Uint8Array(samples.length + samples.length / rowBytes);
  let above: Uint8Array = new Uint8Array(rowBytes);
  for (let start = 0, out = 0; start < samples.length; start += rowBytes) {
    const row = samples.subarray(start, start + rowBytes);
    data[out++] = 4;
    for (let x = 0; x < step; x++) data[out++] = row[x]! - above[x]!;
    for (let x = step; x < rowBytes; x++) {
      data[out++] = row[x]! - paeth(row[x - step]!, above[x]!, above[x - step]!);
    }
    above = row;
  }
  return data;
}
