import type { PageViewport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextRun } from '../page-geometry';
import type { GlyphRun } from './run-collector';

/** The box of a line, in font sizes: how far it rises over the baseline, and its whole height. */
const ASCENT = 0.88;
const LINE_HEIGHT = 1.14;
const MEASURING_SIZE = 100;

let ruler: OffscreenCanvasRenderingContext2D | undefined;

function naturalLength(text: string, fontFamily: string): number {
  ruler ??= new OffscreenCanvas(1, 1).getContext('2d') as OffscreenCanvasRenderingContext2D;
  ruler.font = `${MEASURING_SIZE}px ${fontFamily}`;
  return ruler.measureText(text).width / MEASURING_SIZE;
}

/** A run as it stands on the page once that is cropped, turned and scaled. */
export function asShown(run: GlyphRun, viewport: PageViewport): TextRun {
  const { text, endsLine, fontFamily, vertical } = run;
  const [x, y] = viewport.convertToViewportPoint(run.x, run.y);
  const [nextX, nextY] = viewport.convertToViewportPoint(run.x + run.dx, run.y + run.dy);
  const angle = Math.atan2(nextY - y, nextX - x);
  const fontSize = run.fontSize * viewport.userUnit;
  const rise = fontSize * (vertical ? LINE_HEIGHT / 2 : ASCENT);
  const edges = Float32Array.from(run.edges, (edge) => edge * viewport.userUnit);
  return {
    text,
    endsLine,
    x: x + rise * Math.sin(angle),
    y: y - rise * Math.cos(angle),
    angle,
    length: Math.max(edges[0] as number, edges.at(-1) as number),
    height: fontSize * LINE_HEIGHT,
    edges,
    fontFamily,
    naturalLength: naturalLength(text, fontFamily),
  };
}
