import { heightOf, widthOf } from '../geometry';
import { addTurns, type Turn } from '../raster';
import { angleOf } from './matrix';
import { boundsOf, OBJECT_TYPE, type PageFrame, type PageObject, textMatrixOf } from './page-objects';

const SAMPLES = 200;
/** The share of the text that must run one way, so that a chart's labels never turn a page. */
const MAJORITY = 0.7;

/** The turn that sets most of a page's text upright. */
export function uprightTurn({ pdfium }: PageFrame, objects: PageObject[]): Turn {
  const texts = objects.filter(({ type }) => type === OBJECT_TYPE.text);
  const lengths = new Map<number, number>();
  let total = 0;
  for (let at = 0; at < texts.length; at += Math.ceil(texts.length / SAMPLES)) {
    const angle = angleOf(textMatrixOf(pdfium, texts[at]!));
    const box = boundsOf(pdfium, texts[at]!);
    const length = angle % 180 === 90 ? heightOf(box) : widthOf(box);
    lengths.set(angle, (lengths.get(angle) ?? 0) + length);
    total += length;
  }
  const sideways = [90, 180, 270].find((angle) => (lengths.get(angle) ?? 0) > MAJORITY * total);
  return addTurns(0, -(sideways ?? 0));
}
