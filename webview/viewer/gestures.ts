import { MAX_ZOOM, MIN_ZOOM } from '#contract/viewer';
import { clamp } from './dom';
import type { Point, Viewport } from './viewport';

const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_DISTANCE = 40;
const DOUBLE_TAP_ZOOM = 2.5;
/** A zoom this close to 100% is taken to mean it. */
const FIT_TOLERANCE = 0.04;
const WHEEL_PIXELS_TO_DOUBLE = 200;
const SWIPE_SLOP = 8;
/** A page turns after this fraction of the screen, or after a flick of so many pixels a millisecond. */
const SWIPE_DISTANCE = 0.3;
const FLICK_SPEED = 0.35;
/** Past the first or last page, the page follows the finger only this much. */
const EDGE_RESISTANCE = 0.25;
const ANIMATION = { duration: 180, easing: 'cubic-bezier(0.2, 0, 0, 1)' };

const pointOf = ({ clientX, clientY }: Touch | MouseEvent): Point => ({ x: clientX, y: clientY });
const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Plays the stage from a transform to its resting place. */
function settleFrom(stage: HTMLElement, transform: string): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  stage.animate({ transform: [transform, 'translate(0, 0) scale(1)'] }, ANIMATION);
}

/** Two fingers scale the stage as it is. The layout and the painting change once, when they lift. */
export function listenForPinch(viewport: Viewport): void {
  const { scroller, stage } = viewport;
  let pinch: { span: number; held: Point; middle: Point; factor: number } | undefined;

  function measure({ touches }: TouchEvent): { span: number; middle: Point } {
    const [a, b] = [pointOf(touches[0] as Touch), pointOf(touches[1] as Touch)];
    return { span: Math.max(1, distance(a, b)), middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 } };
  }

  function move(event: TouchEvent): void {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const { span, middle } = measure(event);
    // The view is read each time, since a scroll that one finger began goes on under two.
    const { view, zoom } = viewport;
    pinch ??= { span, middle, held: { x: view.x + middle.x, y: view.y + middle.y }, factor: 1 };
    const factor = clamp(span / pinch.span, MIN_ZOOM / zoom, MAX_ZOOM / zoom);
    pinch = { ...pinch, middle, factor };
    const [x, y] = [view.x + middle.x - pinch.held.x * factor, view.y + middle.y - pinch.held.y * factor];
    stage.style.transform = `translate(${x}px, ${y}px) scale(${factor})`;
  }

  function end({ touches }: TouchEvent): void {
    if (!pinch || touches.length === 2) return;
    const { held, middle, factor } = pinch;
    const zoom = viewport.zoom * factor;
    pinch = undefined;
    stage.style.transform = '';
    const from = { x: held.x - viewport.view.x, y: held.y - viewport.view.y };
    viewport.zoomTo(Math.abs(zoom - 1) < FIT_TOLERANCE ? 1 : zoom, from, middle);
  }

  scroller.addEventListener('touchstart', move, { passive: false });
  scroller.addEventListener('touchmove', move, { passive: false });
  scroller.addEventListener('touchend', end);
  scroller.addEventListener('touchcancel', end);
  scroller.addEventListener(
    'wheel',
    (event) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      viewport.zoomTo(viewport.zoom * 2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE), pointOf(event));
    },
    { passive: false },
  );
}

function toggleZoom(viewport: Viewport, at: Point): void {
  const { page, view } = viewport;
  const before = viewport.boxOf(page);
  viewport.zoomTo(viewport.zoom === 1 ? DOUBLE_TAP_ZOOM : 1, at);
  const after = viewport.boxOf(page);
  const factor = before.width / after.width;
  const x = before.x - view.x + viewport.view.x - after.x * factor;
  const y = before.y - view.y + viewport.view.y - after.y * factor;
  settleFrom(viewport.stage, `translate(${x}px, ${y}px) scale(${factor})`);
}

/** Taps that nothing else took: one goes to `onTap`, two toggle the zoom. */
export function listenForTaps(viewport: Viewport, onTap: () => void): void {
  const { scroller } = viewport;
  let first: { at: Point; timer: ReturnType<typeof setTimeout> } | undefined;
  let byTouch = false;
  let hadSelection = false;
  const hasSelection = (): boolean => getSelection()?.isCollapsed === false;

  scroller.addEventListener('pointerdown', ({ pointerType }) => {
    byTouch = pointerType !== 'mouse';
    hadSelection = hasSelection();
  });
  // The second tap of two would otherwise select a word.
  scroller.addEventListener('mousedown', (event) => byTouch && first && event.preventDefault());
  scroller.addEventListener('click', (event) => {
    const at = pointOf(event);
    const isSecond = first && distance(first.at, at) < DOUBLE_TAP_DISTANCE;
    clearTimeout(first?.timer);
    first = undefined;
    if (hadSelection || hasSelection()) return;
    if (isSecond) return toggleZoom(viewport, at);
    const timer = setTimeout(() => {
      first = undefined;
      onTap();
    }, DOUBLE_TAP_MS);
    first = { at, timer };
  });
}

/** In single-page mode, a sideways drag that has nothing left to scroll turns the page. So do arrow keys. */
export function listenForSwipes(viewport: Viewport): void {
  const { scroller, stage } = viewport;
  let swipe: { from: Point; time: number; moved?: number } | undefined;
  const hasPage = (step: number): boolean => viewport.layout.boxes.has(viewport.page + step);

  function turn(step: number, moved: number): void {
    if (step !== 0) viewport.goTo({ page: viewport.page + step, offset: 0 });
    settleFrom(stage, `translate(${moved + step * viewport.view.width}px, 0) scale(1)`);
  }

  function move(event: TouchEvent): void {
    if (!swipe) return;
    const at = pointOf(event.touches[0] as Touch);
    const [across, down] = [at.x - swipe.from.x, at.y - swipe.from.y];
    if (swipe.moved === undefined) {
      if (Math.hypot(across, down) < SWIPE_SLOP) return;
      const { view, layout } = viewport;
      const roomToScroll = across > 0 ? view.x : layout.width - view.width - view.x;
      if (Math.abs(down) > Math.abs(across) || roomToScroll > 1 || event.defaultPrevented) {
        swipe = undefined;
        return;
      }
    }
    if (event.cancelable) event.preventDefault();
    swipe.moved = hasPage(-Math.sign(across)) ? across : across * EDGE_RESISTANCE;
    stage.style.transform = `translateX(${swipe.moved}px)`;
  }

  function end(event: TouchEvent): void {
    const { moved, time = 0 } = swipe ?? {};
    swipe = undefined;
    if (moved === undefined) return;
    stage.style.transform = '';
    const step = -Math.sign(moved);
    const isMeant =
      Math.abs(moved) > viewport.view.width * SWIPE_DISTANCE ||
      Math.abs(moved) / (event.timeStamp - time) > FLICK_SPEED;
    turn(isMeant && hasPage(step) ? step : 0, moved);
  }

  scroller.addEventListener(
    'touchstart',
    ({ touches, timeStamp, target }) => {
      const isFree =
        viewport.mode === 'single' && touches.length === 1 && !(target as Element).closest('.mark');
      swipe = isFree ? { from: pointOf(touches[0] as Touch), time: timeStamp } : undefined;
    },
    { passive: true },
  );
  scroller.addEventListener('touchmove', move, { passive: false });
  scroller.addEventListener('touchend', end);
  scroller.addEventListener('touchcancel', end);
  scroller.addEventListener('keydown', ({ key, target }) => {
    const step = { ArrowLeft: -1, PageUp: -1, ArrowRight: 1, PageDown: 1 }[key];
    if (step && target === scroller && viewport.mode === 'single' && hasPage(step)) turn(step, 0);
  });
}
