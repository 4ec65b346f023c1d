import type { Box } from '../geometry';
import type { Turn } from '../raster';

/** Six hex digits, as in `1F3864`. */
export type Colour = string;

/** Everything on one page as plain data: the first stage's output, from PDFium or from OCR. */
export interface PageContent {
  index: number;
  width: number;
  height: number;
  origin: 'text' | 'ocr';
  /** Present where the shown page was turned to set its text upright. Every length here is of the turned page. */
  turn?: Turn;
  /** In the order that the page draws them. */
  words: Word[];
  shapes: Shape[];
  images: PlacedImage[];
  links: Link[];
}

/** Equal styles are one object within a document, so `===` compares them. */
export interface TextStyle {
  /** The family's real name, without subset prefix or style suffix. */
  font: string;
  size: number;
  bold: boolean;
  italic: boolean;
  monospace: boolean;
  colour: Colour;
}

/** Glyphs of one style with no space between them. The box spans the font's ascent and descent. */
export interface Word extends Box {
  /** In logical order, with ligatures spelled out and no control characters. */
  text: string;
  style: TextStyle;
  baseline: number;
  /** Clockwise degrees; 0 for ordinary text. */
  angle: number;
  /** The page draws a space glyph straight after this word. */
  spaceAfter: boolean;
  /** Stacking position, shared with shapes and images. */
  z: number;
  /** Present where several of the page's objects draw the word: the position of the last. */
  lastZ?: number;
}

/** Vector artwork. Paths made only of upright lines and rectangles are split into those. */
export interface Shape extends Box {
  /** A rule is an upright line, stroked or drawn as a thin rectangle; its box has its thickness. */
  kind: 'rule' | 'rectangle' | 'path';
  /** A rule's colour is its fill. */
  fill: Colour | null;
  stroke: Colour | null;
  strokeWidth: number;
  z: number;
}

/** A bitmap; the box is the part that its clip leaves visible. */
export interface PlacedImage extends Box {
  pixelWidth: number;
  pixelHeight: number;
  z: number;
}

export interface Link extends Box {
  target: { url: string } | { page: number };
}
