import type { Colour, PageContent, Shape } from '../../pdf/page-content';

/** The uppermost filled rectangle at a point. */
export type Shading = (x: number, y: number) => Shape | undefined;

export const PAPER: Colour = 'FFFFFF';
/** Rectangles are filed by horizontal band, so that a look-up reads only those nearby. */
const BANDS = 128;

export function shadingOf({ shapes, height }: PageContent): Shading {
  const bandAt = (y: number) => Math.max(0, Math.min(BANDS - 1, Math.floor((y / height) * BANDS)));
  const bands: Shape[][] = Array.from({ length: BANDS }, () => []);
  for (const shape of shapes) {
    if (shape.kind !== 'rectangle' || !shape.fill) continue;
    for (let band = bandAt(shape.top); band <= bandAt(shape.bottom); band++) bands[band]!.push(shape);
  }
  return (x, y) =>
    bands[bandAt(y)]?.findLast((box) => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom);
}
