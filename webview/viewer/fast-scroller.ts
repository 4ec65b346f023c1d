import { clamp, create } from './dom';
import type { Viewport } from './viewport';

const FEWEST_PAGES = 5;
const THUMB_HEIGHT = 48;
const MARGIN = 8;
const LINGER_MS = 1600;

/** A thumb at the right edge that shows while the document moves, and drags through all its pages. */
export class FastScroller {
  readonly #thumb = create('div', 'fast-scroller', document.body);
  readonly #label = create('span', 'fast-scroller-page', this.#thumb);
  #grip?: number;
  #hideTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly viewport: Viewport) {
    const thumb = this.#thumb;
    // "Go to page" does the same for those who cannot drag.
    thumb.ariaHidden = 'true';
    thumb.onpointerdown = ({ pointerId, clientY }) => {
      thumb.setPointerCapture(pointerId);
      thumb.classList.add('held');
      this.#grip = clientY - thumb.getBoundingClientRect().top;
      this.show();
    };
    thumb.onpointermove = ({ clientY }) => this.#drag(clientY);
    thumb.onlostpointercapture = () => {
      thumb.classList.remove('held');
      this.#grip = undefined;
      this.show();
    };
  }

  show(): void {
    const { pageCount, place, mode } = this.viewport;
    if (pageCount < FEWEST_PAGES) return;
    clearTimeout(this.#hideTimer);
    this.#thumb.classList.add('shown');
    if (this.#grip !== undefined) {
      this.#label.textContent = String(place.page);
      return;
    }
    const passed = place.page - 1 + (mode === 'single' ? 0 : place.offset);
    this.#moveTo(clamp(passed / (pageCount - 1), 0, 1));
    this.#hideTimer = setTimeout(() => this.#thumb.classList.remove('shown'), LINGER_MS);
  }

  destroy(): void {
    clearTimeout(this.#hideTimer);
    this.#thumb.remove();
  }

  get #track(): { top: number; length: number } {
    const { insets, view } = this.viewport;
    const top = insets.top + MARGIN;
    return { top, length: view.height - top - insets.bottom - MARGIN - THUMB_HEIGHT };
  }

  #moveTo(fraction: number): void {
    const { top, length } = this.#track;
    this.#thumb.style.transform = `translateY(${top + fraction * length}px)`;
  }

  #drag(y: number): void {
    if (this.#grip === undefined) return;
    const { top, length } = this.#track;
    const fraction = clamp((y - this.#grip - top) / length, 0, 1);
    const page = 1 + Math.round(fraction * (this.viewport.pageCount - 1));
    this.#moveTo(fraction);
    if (page !== this.viewport.page) this.viewport.goTo({ page, offset: 0 });
    this.show();
  }
}
