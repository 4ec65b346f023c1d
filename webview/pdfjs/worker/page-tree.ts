// PDF.js reads every page object of a flat page tree before it shows the first, and walks them all
// again for each page. In a scan they lie a megabyte apart. Where the root has one kid for each page,
// a page's index is its place among the kids, as PDFium also assumes.
import { Catalog, Dict, Ref } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

async function flatKids({ toplevelPagesDict: root }: Catalog): Promise<unknown[]> {
  const kids = await root.getAsync('Kids');
  return Array.isArray(kids) && kids.length === (await root.getAsync('Count')) ? kids : [];
}

const { getPageDict, getPageIndex } = Catalog.prototype;

Catalog.prototype.getPageDict = async function (index) {
  const ref = (await flatKids(this))[index];
  if (ref instanceof Ref) {
    const page = await this.xref.fetchAsync(ref);
    if (page instanceof Dict && !page.has('Kids')) return [page, ref];
  }
  return getPageDict.call(this, index);
};

Catalog.prototype.getPageIndex = async function (ref) {
  const index = (await flatKids(this)).indexOf(ref);
  return index >= 0 ? index : getPageIndex.call(this, ref);
};
