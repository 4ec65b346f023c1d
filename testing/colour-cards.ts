import sharp from 'sharp';
import type { readBack } from './read-back';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 170, 60],
  blue: [30, 60, 220],
  yellow: [240, 220, 30],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
export type CardColour = keyof typeof COLOURS;

/** Top left, top right, bottom left, bottom right. */
export const FOUR_CORNERS: CardColour[] = ['red', 'green', 'blue', 'yellow'];

/** A picture with a colour in each quarter, which shows how it has been turned. */
export function colourCard(corners: CardColour[] = FOUR_CORNERS, width = 120, height = 80) {
  const pixels = Uint8Array.from(corners.flatMap((name) => COLOURS[name]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: 'nearest',
    fit: 'fill',
  });
}

export const plainCard = (colour: CardColour) => colourCard([colour, colour, colour, colour]);

function nearestColour(pixel: number[]) {
  const distance = (name: CardColour) => Math.hypot(...COLOURS[name].map((value, at) => value - pixel[at]!));
  return (Object.keys(COLOURS) as CardColour[]).sort((a, b) => distance(a) - distance(b))[0]!;
}

/** The colours around the middle of a page, in the order of `FOUR_CORNERS`. */
export function cornersOf(pdf: ReturnType<typeof readBack>, page = 1) {
  const { width, height, at } = pdf.picture(page);
  return [0.4, 0.6].flatMap((y) => [0.4, 0.6].map((x) => nearestColour(at(x * width, y * height))));
}
