import { PROSE, photograph, printedSheet, writeProse } from '#testing/photographed-page';
import { readBack } from '#testing/read-back';
import { expect, test } from './support/test';
import { openWorkbench } from './support/workbench';

test('the sandboxed workbench turns a sideways photo into an upright, searchable page', async ({ page }) => {
  const workbench = await openWorkbench(page);
  const shot = photograph(await printedSheet((sheet) => writeProse(sheet, 3, 16)), {
    width: 1600,
    height: 1200,
    spin: -86,
  });
  const photo = await workbench.lend('shot.jpg', await shot.jpeg());

  const found = (
    await workbench.call('detectScanPage', { id: 'shot', photo, filter: 'colour', maxEdge: 400 })
  ).result;
  expect([found.width, found.height]).toEqual([400, 283]);

  const pages = [{ photo, corners: found.corners, turn: 0 as const, filter: 'bw' as const }];
  const file = (await workbench.call('exportSheet', { pages, paper: 'a4', cards: false, format: 'pdf' }))
    .result;
  const { text } = (await workbench.call('recognisePage', { file, index: 0 })).result;
  const copy = (await workbench.call('addTextLayers', { file, pages: [text] })).result;

  const pdf = readBack(await workbench.read(copy));
  expect(pdf.sizes()).toEqual([[595, 842]]);
  expect(pdf.images().map(({ bits }) => bits)).toEqual([1]);
  expect(pdf.texts()[0]!.replace(/\s+/g, ' ')).toBe(PROSE.repeat(3).trim());
});
