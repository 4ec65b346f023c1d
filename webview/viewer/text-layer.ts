import type { TextRun } from '../pdfjs/page-geometry';
import { create } from './dom';
import type { PageView } from './page-view';

/** Runs are set at this size, as in the stylesheet, and scaled: browsers may enlarge smaller text. */
const FONT_SIZE = 20;

function runElement({ text, x, y, angle, length, height, fontFamily, naturalLength }: TextRun): HTMLElement {
  const element = Object.assign(create('span', ''), { textContent: text, dir: 'auto' });
  const stretch = length / (naturalLength * FONT_SIZE || 1);
  element.style.fontFamily = fontFamily;
  element.style.transform = `translate(${x}px,${y}px) rotate(${angle}rad) scale(${stretch},${height / FONT_SIZE})`;
  return element;
}

/** Invisible text over the picture, for selecting, copying and screen readers. */
export async function addTextLayer(view: PageView): Promise<void> {
  const text = document.createDocumentFragment();
  for (const run of await view.runs()) {
    if (run.text) text.append(runElement(run));
    if (run.endsLine) text.append(create('br', ''));
  }
  view.layer('text').append(text);
}
