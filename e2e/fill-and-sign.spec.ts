import { readBack } from '#testing/read-back';
import { applicationPdf } from '#testing/reader-pdfs';
import { Reader } from './support/reader';
import { expect, test } from './support/test';
import { centreOf } from './support/touch';

async function place(reader: Reader, x: number, y: number) {
  await expect(reader.frame.locator('.placing')).toBeAttached();
  const point = await reader.pointOn(1, x, y);
  await reader.app.page.touchscreen.tap(point.x, point.y);
}

test('a form is filled, signed and highlighted, outlasts a restart, and is saved as a copy', async ({
  app,
}) => {
  const reader = await Reader.open(app, 'Application.pdf', await applicationPdf());
  const { frame } = reader;
  const field = (label: string) => frame.getByLabel(label, { exact: true });
  await field('Fill in Agree').tap();
  await field('Agree').tap();
  await frame.getByRole('radio').last().tap();
  await field('Country').selectOption('Peru');

  await app.choose('Highlight');
  await expect(frame.locator('.placing')).toBeAttached();
  await reader.drag(await reader.pointOn(1, 150, 75), await reader.pointOn(1, 200, 75));
  await expect(field('Highlight')).toBeVisible();

  await app.choose('Sign');
  await app.control('img', 'Signature pad').hover();
  const pad = await centreOf(app.control('img', 'Signature pad'));
  await reader.drag({ x: pad.x - 120, y: pad.y + 20 }, { x: pad.x + 120, y: pad.y - 20 });
  await app.tap('Use signature');
  await place(reader, 300, 500);
  await expect(field('Signature or tick')).toBeVisible();
  await reader.drag(await reader.pointOn(1, 300, 500), await reader.pointOn(1, 300, 700));

  await app.choose('Tick');
  await place(reader, 450, 400);
  await expect(field('Signature or tick')).toHaveCount(2);
  await app.tap('Undo');
  await expect(field('Signature or tick')).toHaveCount(1);

  await app.choose('Text');
  await place(reader, 100, 400);
  await expect(field('Text')).toBeFocused();
  await app.page.keyboard.type('Received\nПривет');
  await field('Name').fill('Zoë Núñez');
  await expect(field('Text')).toHaveText(/Received\s*Привет/);

  await app.tap('Close fill and sign');
  await expect(app.text('Discard your changes?')).toBeVisible();
  await app.tap('Cancel');
  await app.page.reload();
  await expect(field('Name')).toHaveValue('Zoë Núñez');
  await app.tap('Save copy');
  await expect(app.text(/Application \(filled\)\.pdf/)).toBeVisible();

  await app.open();
  const copy = readBack(await app.readBack('Application (filled).pdf'));
  expect(copy.fields()).toMatchObject({ Name: 'Zoë Núñez', Agree: '/Yes', Country: 'Peru' });
  expect(copy.texts()[0]).toContain('Received');
  const picture = copy.picture();
  expect(picture.inkIn(230, 680, 370, 720)).toBeGreaterThan(0.01);
  expect(picture.inkIn(100, 408, 140, 419)).toBeGreaterThan(0.05);
  expect(picture.inkIn(230, 380, 470, 520)).toBe(0);
  const blueOver = (x: number) => picture.at(x, 66)[2]!;
  expect(blueOver(160)).toBeLessThan(200);
  expect(blueOver(90)).toBe(255);

  await app.openFile('Application.pdf');
  await expect(app.button('Fill & sign')).toBeVisible();
});
