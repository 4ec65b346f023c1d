import { PDFDocument, PDFName, PDFString, StandardFonts } from '@cantoo/pdf-lib';

/**
 * Three pages with everything that belongs to a document rather than a page. All names are the same for
 * every `label`, so that two of these clash when merged, and all values carry the label.
 */
export async function richPdf(label: string) {
  const document = await PDFDocument.create();
  const { context, catalog } = document;
  const font = await document.embedFont(StandardFonts.Helvetica);
  const text = PDFString.of;
  const add = (entries: Parameters<typeof context.stream>[1] & object) =>
    context.register(context.obj(entries));
  const pages = [1, 2, 3].map((number) => {
    const page = document.addPage([595, 842]);
    page.drawText(`${label} page ${number}`, { font, size: 24, x: 72, y: 760 });
    return page;
  });
  const [first, second, third] = pages as [(typeof pages)[0], (typeof pages)[0], (typeof pages)[0]];

  const link = { Type: 'Annot', Subtype: 'Link', Rect: [60, 750, 400, 790], Border: [0, 0, 0] };
  first.node.addAnnot(add({ ...link, Dest: text('end') }));
  second.node.addAnnot(add({ ...link, A: { S: 'GoTo', D: [0, 'Fit'] } }));
  second.node.addAnnot(
    add({ Type: 'Annot', Subtype: 'Text', Rect: [20, 20, 40, 40], Contents: text(`${label} note`) }),
  );

  const [outline, part, chapter, ending] = [0, 1, 2, 3].map(() => context.nextRef());
  context.assign(outline!, context.obj({ First: part, Last: ending, Count: 3 }));
  context.assign(
    part!,
    context.obj({
      Title: text('Part'),
      Parent: outline,
      Next: ending,
      First: chapter,
      Last: chapter,
      Count: 1,
      Dest: [first.ref, 'Fit'],
    }),
  );
  context.assign(chapter!, context.obj({ Title: text('Chapter'), Parent: part, Dest: [second.ref, 'Fit'] }));
  context.assign(
    ending!,
    context.obj({ Title: text('End'), Parent: outline, Prev: part, A: { S: 'GoTo', D: text('end') } }),
  );

  for (const [name, page] of [
    ['person.name', first],
    ['person.secret', second],
  ] as const) {
    const field = document.getForm().createTextField(name);
    field.setText(`${label} ${name}`);
    field.addToPage(page, { x: 72, y: 600, width: 300, height: 24 });
    const total = { S: 'JavaScript', JS: text('event.value = this.getField\\("person.name"\\).value') };
    if (page === second) field.acroField.dict.set(PDFName.of('AA'), context.obj({ C: total }));
  }

  const layer = add({ Type: 'OCG', Name: text('Draft') });
  third.node.normalizedEntries().Resources.set(PDFName.of('Properties'), context.obj({ Draft: layer }));
  third.node.addContentStream(context.register(context.stream('/OC /Draft BDC 0 0 595 400 re f EMC')));

  const tags = context.nextRef();
  const paragraphs = pages.map((page, index) => {
    page.node.set(PDFName.of('StructParents'), context.obj(index));
    return add({ S: 'P', P: tags, Pg: page.ref, K: 0, Alt: text(`${label} tag ${index + 1}`) });
  });
  context.assign(
    tags,
    context.obj({
      Type: 'StructTreeRoot',
      K: paragraphs,
      ParentTree: { Nums: paragraphs.flatMap((tag, index) => [index, [tag]]) },
    }),
  );

  const entries = context.obj({
    Outlines: outline,
    Names: {
      Dests: {
        Kids: [add({ Limits: [text('end'), text('end')], Names: [text('end'), { D: [third.ref, 'Fit'] }] })],
      },
    },
    OCProperties: { OCGs: [layer], D: { BaseState: 'OFF' } },
    PageLabels: { Nums: [0, { S: 'r' }] },
    StructTreeRoot: tags,
  });
  for (const [key, value] of entries.entries()) catalog.set(key, value);
  await document.attach(new TextEncoder().encode(`${label} attachment`), 'data.txt');
  return document.save();
}

/** One page with a signature field that has been signed. The signature itself is not a real one. */
export async function signedPdf() {
  const document = await PDFDocument.create();
  const { context } = document;
  const V = context.obj({ Type: 'Sig', ByteRange: [0, 1, 2, 3], Contents: PDFString.of('seal') });
  const field = context.register(
    context.obj({ Subtype: 'Widget', FT: 'Sig', T: PDFString.of('Seal'), Rect: [0, 0, 0, 0], V }),
  );
  document.addPage([595, 842]).node.addAnnot(field);
  document.catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [field], SigFlags: 3 }));
  return document.save();
}
