import { storedIn } from '#testing/api-client';
import { unzipOffice, validationErrors } from '#testing/office';
import { TABLE_PDF_SENTENCE, tablePdf } from '#testing/table-pdf';
import { textPdf } from '#testing/text-pdf';
import { openConvert, recordCalls, throttle } from './support/jobs';
import { expect, test } from './support/test';

/** The text of each `tag` element. */
const textsOf = (xml: string, tag: string) =>
  [...xml.matchAll(new RegExp(`<${tag}[ >].*?</${tag}>`, 'gs'))].map(([element]) =>
    element.replace(/<[^>]+>/g, '').trim(),
  );

const TARGETS = {
  Word({ xml }: ReturnType<typeof unzipOffice>) {
    expect(textsOf(xml('word/document.xml'), 'w:p')).toContain(TABLE_PDF_SENTENCE);
    expect(textsOf(xml('word/document.xml'), 'w:tc').slice(3, 6)).toEqual(['Harbour', '12', '1,204.50']);
  },
  Excel({ xml }: ReturnType<typeof unzipOffice>) {
    expect(textsOf(xml('xl/worksheets/sheet1.xml'), 'v')).toEqual(
      expect.arrayContaining(['12', '1204.5', '975.25']),
    );
  },
  PowerPoint({ xml, parts }: ReturnType<typeof unzipOffice>) {
    expect(Object.keys(parts).filter((path) => /^ppt\/slides\/[^/]+\.xml$/.test(path))).toHaveLength(1);
    expect(textsOf(xml('ppt/slides/slide1.xml'), 'a:p').join(' ')).toMatch(/quarterly figures.*Harbour/);
  },
};
const EXTENSIONS = { Word: 'docx', Excel: 'xlsx', PowerPoint: 'pptx' } as const;

test('acceptance check 10: offline conversion', async ({ app, context }) => {
  await app.addPdfs({ 'Budget.pdf': await tablePdf() });
  await context.setOffline(true);
  await app.menu('Budget.pdf', 'Convert');
  await expect(app.text('Conversion needs internet')).toBeVisible();
  await expect(app.button('Upload and convert')).toBeDisabled();
  await expect(app.button('Convert on this phone')).toBeEnabled();

  await context.setOffline(false);
  await expect(app.button('Upload and convert')).toBeEnabled();
  await expect(app.text('Conversion needs internet')).toBeHidden();
});

for (const [format, check] of Object.entries(TARGETS)) {
  const extension = EXTENSIONS[format as keyof typeof TARGETS];

  test(`acceptance check 11: conversion to ${format}`, async ({ app, server }) => {
    const before = storedIn(server.data, 'files');
    await openConvert(app, 'Budget.pdf', await tablePdf());
    await app.choose(new RegExp(`^${format}`));
    await throttle(app, 50);
    const seen = Promise.all(
      ['Uploading', 'Downloading'].map((state) => app.control('progressbar', state).waitFor()),
    );
    await app.tap('Upload and convert');
    await seen;
    await expect(app.text(`Your ${format} file is ready`)).toBeVisible();
    await expect.poll(() => storedIn(server.data, 'files')).toEqual(before);

    await app.tap('Back');
    await app.tab('Outputs');
    await expect(app.names).toHaveText([`Budget.${extension}`]);
    const { bytes } = await app.received(() => app.openFile(`Budget.${extension}`));
    check(unzipOffice(bytes));
    expect(await validationErrors(bytes, extension)).toEqual([]);
    await app.tab('Jobs');
    await expect(app.text(new RegExp(`^Done · To ${format}`))).toBeVisible();
  });
}

test('each target converts on the phone, with no request', async ({ app }) => {
  await openConvert(app, 'Budget.pdf', await tablePdf());
  const calls = recordCalls(app);
  for (const [format, check] of Object.entries(TARGETS)) {
    await app.choose(new RegExp(`^${format}`));
    await app.tap('Convert on this phone');
    check(unzipOffice((await app.received(() => app.tap('Open'))).bytes));
    await app.tap('Convert another');
  }
  expect(calls).toEqual([]);
});

test('a locked PDF is unlocked on the phone, and a result with no table says so', async ({ app }) => {
  await openConvert(app, 'Letter.pdf', await textPdf([TABLE_PDF_SENTENCE], { password: 'sesame' }));
  await app.choose(/^Excel/);
  await app.tap('Upload and convert');
  await expect(app.text(/An unlocked copy of the PDF will be sent/)).toBeVisible();
  await app.page.getByLabel('Password').fill('wrong');
  await app.tap('Unlock and upload');
  await expect(app.text(/password is wrong/)).toBeVisible();
  await app.page.getByLabel('Password').fill('sesame');
  await app.tap('Unlock and upload');
  await expect(app.text('No table was found')).toBeVisible();
});

test('a damaged PDF fails with the server’s reason, and is not left there', async ({ app, server }) => {
  const before = storedIn(server.data, 'files');
  await openConvert(app, 'Torn.pdf', (await textPdf(['Torn'])).subarray(0, 200));
  await app.tap('Upload and convert');
  await expect(app.text('This PDF is damaged')).toBeVisible();
  await expect.poll(() => storedIn(server.data, 'files')).toEqual(before);
});
