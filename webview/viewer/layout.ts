import type { Appearance, ReadingMode } from '#contract/viewer';
import type { Box, Size } from '../pdfjs/page-geometry';

export const PAGE_GAP = 8;
/** Pages laid out on each side of the current one. Browsers cap the height of a scrolling area. */
export const LAYOUT_REACH = 1000;

/** In a wider window, a page that filled the width would show only a few huge lines. */
const WIDEST_FIT = 1000;

export interface LayoutInput {
  mode: ReadingMode;
  zoom: number;
  page: number;
  pageCount: number;
  view: Size;
  insets: Appearance['insets'];
  sizeOf(page: number): Size;
}

/** Where pages stand in the scrolling area, in CSS pixels. */
export interface Layout extends Size {
  boxes: Map<number, Box>;
}

function column({ zoom, page, pageCount, view, insets, sizeOf }: LayoutInput): Layout {
  const pageWidth = Math.min(WIDEST_FIT, view.width - 2 * PAGE_GAP) * zoom;
  const width = Math.max(view.width, pageWidth + 2 * PAGE_GAP);
  const boxes = new Map<number, Box>();
  let y = insets.top + PAGE_GAP;
  const last = Math.min(pageCount, page + LAYOUT_REACH);
  for (let number = Math.max(1, page - LAYOUT_REACH); number <= last; number++) {
    const size = sizeOf(number);
    const height = (pageWidth * size.height) / size.width;
    boxes.set(number, { x: (width - pageWidth) / 2, y: Math.round(y), width: pageWidth, height });
    y += height + PAGE_GAP;
  }
  const spare = view.height - y - insets.bottom;
  if (spare > 0) for (const box of boxes.values()) box.y += Math.round(spare / 2);
  return { width, height: Math.max(view.height, y + insets.bottom), boxes };
}

/** One page, with its neighbours just outside the area, ready to be swiped in. */
function single({ zoom, page, pageCount, view, insets, sizeOf }: LayoutInput): Layout {
  const margins = { width: 2 * PAGE_GAP, height: 2 * PAGE_GAP + insets.top + insets.bottom };
  const shown = (number: number): Size => {
    const { width, height } = sizeOf(number);
    const room = Math.max(view.height - margins.height, view.height / 2);
    const scale = zoom * Math.min((view.width - margins.width) / width, room / height);
    return { width: width * scale, height: height * scale };
  };
  const width = Math.max(view.width, shown(page).width + margins.width);
  const height = Math.max(view.height, shown(page).height + margins.height);
  const boxes = new Map<number, Box>();
  for (let number = Math.max(1, page - 1); number <= Math.min(pageCount, page + 1); number++) {
    const size = shown(number);
    const side = Math.max(PAGE_GAP, (view.width - size.width) / 2);
    const x = number < page ? -side - size.width : number > page ? width + side : side;
    boxes.set(number, { x, y: Math.round((height - size.height + insets.top - insets.bottom) / 2), ...size });
  }
  return { width, height, boxes };
}

export function layOut(input: LayoutInput): Layout {
  return input.mode === 'single' ? single(input) : column(input);
}
