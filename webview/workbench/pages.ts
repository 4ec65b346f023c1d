import type { Handlers } from '#contract/channel';
import type { pageMethods } from '#contract/workbench/pages';
import { type CallApp, writeDraft } from '../bridge/app-files';
import { readPageTexts, renderPageJpeg } from '../pdfjs/page-previews';

export function createPageHandlers(callApp: CallApp): Handlers<typeof pageMethods> {
  return {
    async renderPage(params, { signal }) {
      const { bytes, ...page } = await renderPageJpeg(callApp, params, signal);
      return { ...page, image: await writeDraft(callApp, 'page.jpg', bytes) };
    },
    readPageTexts: (params, { signal }) => readPageTexts(callApp, params, signal),
  };
}
