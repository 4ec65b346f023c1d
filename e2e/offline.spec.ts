import { textPdf } from '#testing/text-pdf';
import { expect, testInWholeChromium as test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('after one visit the app can be installed and works with no network', async ({ app, context }) => {
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  const devtools = await context.newCDPSession(app.page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await context.setOffline(true);
  await app.open('/settings');
  await app.tab('Files');
  await app.addPdfs({ 'Lease.pdf': await textPdf(['Lease']) });
  await expect(app.page.getByTestId('thumbnail').locator('img')).toHaveCount(1);
});
