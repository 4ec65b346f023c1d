import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { FormField, Link, LinkTarget, PageAnnotations } from '../annotation-types';
import { type Box, boxAround } from '../page-geometry';
import { type PdfDestination, resolveDestination } from './navigation';

/** PDF.js leaves annotations untyped. */
interface Annotation {
  subtype: string;
  rect: number[];
  url?: string;
  dest?: PdfDestination;
  action?: string;
  contentsObj?: { str: string };
  fieldType?: string;
  fieldName?: string;
  fieldValue?: string | string[] | null;
  alternativeText?: string;
  defaultAppearanceData?: { fontSize: number };
  readOnly?: boolean;
  hidden?: boolean;
  multiLine?: boolean;
  comb?: boolean;
  maxLen?: number;
  textAlignment?: number | null;
  checkBox?: boolean;
  radioButton?: boolean;
  exportValue?: string;
  buttonValue?: string | null;
  multiSelect?: boolean;
  options?: { exportValue: string; displayValue: string }[];
}

const OUTSIDE_ADDRESS = /^(https?|mailto|tel):/;
const WITHOUT_NOTE = new Set(['Link', 'Widget', 'Popup', 'FreeText']);

async function targetOf(
  { url, dest, action, subtype, contentsObj }: Annotation,
  pdf: PDFDocumentProxy,
  from: number,
): Promise<LinkTarget | undefined> {
  if (url) return OUTSIDE_ADDRESS.test(url) ? { kind: 'address', url } : undefined;
  if (contentsObj?.str.trim() && !WITHOUT_NOTE.has(subtype)) return { kind: 'note', text: contentsObj.str };
  const steps = { FirstPage: 1, PrevPage: from - 1, NextPage: from + 1, LastPage: pdf.numPages };
  const page = steps[action as keyof typeof steps] as number | undefined;
  const to = await resolveDestination(pdf, page === undefined ? dest : [page - 1, { name: 'Fit' }]);
  return to ? { kind: 'place', to } : undefined;
}

function fieldOf(annotation: Annotation, box: Box): FormField | undefined {
  const { fieldName: name, fieldType, readOnly, hidden } = annotation;
  if (!name || readOnly || hidden) return undefined;
  const values = [annotation.fieldValue ?? []].flat();
  const fontSize = annotation.defaultAppearanceData?.fontSize ?? 0;
  const widget = { name, label: annotation.alternativeText || name, box, fontSize };

  if (fieldType === 'Tx') {
    return {
      ...widget,
      kind: 'text',
      value: { kind: 'text', text: values[0] ?? '' },
      multiline: annotation.multiLine ?? false,
      comb: annotation.comb ?? false,
      maxLength: annotation.maxLen ?? 0,
      alignment: annotation.textAlignment ?? 0,
    };
  }
  if (fieldType === 'Ch') {
    const { multiSelect: multiple = false, options = [] } = annotation;
    return { ...widget, kind: 'choice', value: { kind: 'choice', chosen: values }, multiple, options };
  }
  const exportValue = annotation.exportValue ?? annotation.buttonValue;
  if (!exportValue || !(annotation.checkBox || annotation.radioButton)) return undefined;
  const value = { kind: 'button', on: values[0] ?? null } as const;
  return { ...widget, kind: annotation.checkBox ? 'checkbox' : 'radio', value, exportValue };
}

/** What a reader can tap or fill on a page. */
export async function readAnnotations(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<PageAnnotations> {
  const viewport = page.getViewport({ scale: 1 });
  const links: Link[] = [];
  const fields: FormField[] = [];
  for (const annotation of (await page.getAnnotations()) as Annotation[]) {
    const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(annotation.rect);
    const box = boxAround([
      [x1, y1],
      [x2, y2],
    ]);
    const field = fieldOf(annotation, box);
    const target = field ? undefined : await targetOf(annotation, pdf, page.pageNumber);
    if (field) fields.push(field);
    if (target) links.push({ box, target });
  }
  return { links, fields };
}
