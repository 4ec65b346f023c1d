/** A quick 64-bit digest, for noticing repeated data. It is no defence against forgery. */
export function fingerprint(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let at = 0; at < bytes.length; ) {
    const whole = at + 4 <= bytes.length;
    const value = whole ? view.getInt32(at, true) : view.getUint8(at);
    at += whole ? 4 : 1;
    low = Math.imul(low ^ value, 0x85ebca6b);
    low ^= low >>> 15;
    high = Math.imul(high + value, 0xc2b2ae35);
    high ^= high >>> 13;
  }
  return `${bytes.length}:${low >>> 0}:${high >>> 0}`;
}
