import { type FieldValue, MARK_LINE_HEIGHT, type Mark, type Markup, NO_MARKUP } from '#contract/markup';
import type { Tool } from '#contract/viewer';
import type { Box, TextRun } from '../../pdfjs/page-geometry';
import type { PageView } from '../page-view';
import type { Pages } from '../pages';
import type { Viewport } from '../viewport';
import { createFieldElement, type FieldElement, fontSizeOf } from './field-element';
import { startHighlight } from './highlighter';
import { type MarkActions, MarkElement } from './mark-element';
import { moved } from './mark-geometry';

const TEXT_SIZE = 11;
/** Typing zooms in until the text is this many CSS pixels high. */
const LEGIBLE_PIXELS = 13;

interface Sheet {
  runs: TextRun[];
  fields: FieldElement[];
  marks: Map<string, MarkElement>;
}

const newId = (): string => crypto.getRandomValues(new Uint32Array(2)).join('-');

/** Fill and sign on the page. The app keeps the markup and its history; this shows it and reports changes. */
export class MarkupEditor {
  #markup: Markup | null = null;
  #tool: Tool | null = null;
  #selected?: string;
  #typingAt?: () => void;
  readonly #sheets = new WeakMap<PageView, Sheet>();
  readonly #actions: MarkActions = {
    select: (id) => this.#select(id),
    change: (mark, step) => this.#putMark(mark, step),
    remove: (id, step) => this.#change({ marks: this.#current.marks.filter((mark) => mark.id !== id) }, step),
  };

  constructor(
    private readonly viewport: Viewport,
    private readonly pages: Pages,
    private readonly onChange: (change: { markup: Markup; step: string }) => void,
  ) {
    const { stage, scroller } = viewport;
    stage.addEventListener('click', (event) => this.#tapped(event));
    stage.addEventListener('pointerdown', (event) => this.#highlightFrom(event));
    stage.addEventListener('focusin', ({ target }) => {
      if (!(target as Element).closest('.mark')) this.#select(undefined);
    });
    stage.addEventListener('focusout', () => {
      this.#typingAt = undefined;
    });
    // The keyboard takes its room only after a field has the focus.
    new ResizeObserver(() => this.#typingAt?.()).observe(scroller);
  }

  setMarkup(markup: Markup | null): void {
    this.#markup = markup;
    this.viewport.stage.classList.toggle('editing', markup !== null);
    this.#redraw();
  }

  setTool(tool: Tool | null): void {
    this.#tool = tool;
    if (tool) this.#select(undefined);
    this.viewport.stage.classList.toggle('placing', tool !== null);
  }

  /** Brings a page's fields and marks in line with the markup. */
  async draw(view: PageView): Promise<void> {
    if (!this.#markup && !this.#sheets.has(view)) return;
    const sheet = this.#sheets.get(view) ?? (await this.#addSheet(view));
    const { fields, marks } = this.#current;
    for (const { field, show } of sheet.fields)
      show(fields.find(({ name }) => name === field.name)?.value ?? field.value);

    const here = marks.filter(({ page }) => page === view.number);
    for (const [id, { element }] of sheet.marks) {
      if (here.some((mark) => mark.id === id)) continue;
      sheet.marks.delete(id);
      element.remove();
    }
    for (const mark of here) {
      const shown = sheet.marks.get(mark.id) ?? this.#addMark(view, sheet, mark);
      shown.show(mark);
      shown.element.classList.toggle('selected', mark.id === this.#selected);
    }
  }

  get #current(): Markup {
    return this.#markup ?? NO_MARKUP;
  }

  #redraw(): void {
    for (const view of this.pages.paintedViews()) void this.draw(view);
  }

  #select(id: string | undefined): void {
    this.#selected = id;
    this.#redraw();
  }

  #change(part: Partial<Markup>, step = newId()): void {
    if (!this.#markup) return;
    this.#markup = { ...this.#markup, ...part };
    this.#redraw();
    this.onChange({ markup: this.#markup, step });
  }

  #putMark(mark: Mark, step?: string): void {
    this.#change({ marks: [...this.#current.marks.filter(({ id }) => id !== mark.id), mark] }, step);
  }

  #fill(name: string, value: FieldValue): void {
    const fields = [...this.#current.fields.filter((field) => field.name !== name), { name, value }];
    this.#change({ fields }, value.kind === 'text' ? `field ${name}` : undefined);
  }

  async #addSheet(view: PageView): Promise<Sheet> {
    const sheet: Sheet = { runs: [], fields: [], marks: new Map() };
    this.#sheets.set(view, sheet);
    const [runs, { fields }] = await Promise.all([view.runs(), view.annotations()]);
    sheet.runs = runs;
    sheet.fields = fields.map((field) => {
      const control = createFieldElement(field, (value) => this.#fill(field.name, value));
      if (field.kind === 'text')
        control.element.onfocus = () => this.#keepLegible(view, field.box, fontSizeOf(field));
      view.layer('fields').append(control.element);
      return control;
    });
    return sheet;
  }

  #addMark(view: PageView, sheet: Sheet, mark: Mark): MarkElement {
    const shown = new MarkElement(mark, view, this.#actions);
    sheet.marks.set(mark.id, shown);
    view.layer('marks').append(shown.element);
    return shown;
  }

  #keepLegible({ number }: PageView, box: Box, fontSize: number): void {
    const { viewport } = this;
    this.#typingAt = () => {
      const pixels = (fontSize * viewport.boxOf(number).width) / viewport.sizeOf(number).width;
      const factor = LEGIBLE_PIXELS / pixels;
      viewport.reveal(number, box, factor > 1.01 ? viewport.zoom * factor : viewport.zoom);
    };
    // After the tap has ended, or its click would land on whatever had moved under it.
    requestAnimationFrame(() => this.#typingAt?.());
  }

  #tapped(event: MouseEvent): void {
    const view = this.pages.viewOf(event.target);
    const tool = this.#tool;
    if (!this.#markup) return;
    if (view && tool && tool.kind !== 'highlight') this.#place(tool, view, view.pointAt(event));
    else this.#select(undefined);
    if (tool) event.stopPropagation();
  }

  #place(tool: Exclude<Tool, { kind: 'highlight' }>, view: PageView, [x, y]: [number, number]): void {
    const where = { id: newId(), page: view.number };
    this.#selected = where.id;
    if (tool.kind === 'ink') {
      this.#putMark(moved({ ...tool, ...where }, x, y));
      return;
    }
    const line = { x, y: y - (TEXT_SIZE * MARK_LINE_HEIGHT) / 2, width: TEXT_SIZE, height: TEXT_SIZE };
    this.#putMark({ ...tool, ...where, x, y: line.y, fontSize: TEXT_SIZE }, where.id);
    if (tool.text) return;
    this.#sheets.get(view)?.marks.get(where.id)?.edit();
    this.#keepLegible(view, line, TEXT_SIZE);
  }

  #highlightFrom(down: PointerEvent): void {
    const view = this.pages.viewOf(down.target);
    const sheet = view && this.#sheets.get(view);
    if (!view || !sheet || this.#tool?.kind !== 'highlight' || !down.isPrimary) return;
    if ((down.target as Element).closest('.mark')) return;
    const boxesTo = startHighlight(sheet.runs, view.pointAt(down));
    if (!boxesTo) return;

    const where = { id: newId(), page: view.number };
    const markTo = (event: PointerEvent) => ({
      kind: 'highlight' as const,
      ...where,
      boxes: boxesTo(view.pointAt(event)),
    });
    const preview = new MarkElement(markTo(down), view, this.#actions);
    view.layer('marks').append(preview.element);
    const drag = new AbortController();
    const { signal } = drag;
    signal.onabort = () => preview.element.remove();
    view.element.setPointerCapture(down.pointerId);
    view.element.addEventListener('touchmove', (event) => event.preventDefault(), { signal, passive: false });
    addEventListener('pointermove', (event) => preview.show(markTo(event)), { signal });
    // A second finger makes it a pinch.
    addEventListener('pointerdown', (event) => event !== down && drag.abort(), { signal });
    addEventListener('pointercancel', () => drag.abort(), { signal });
    addEventListener(
      'pointerup',
      (event) => {
        drag.abort();
        const mark = markTo(event);
        if (mark.boxes.some(({ width }) => width > 0)) this.#putMark(mark);
      },
      { signal },
    );
  }
}
