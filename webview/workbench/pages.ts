import type { Handlers } from '#contract/channel';
import { foldText } from '#contract/text-search';
import { termsOf } from '#contract/text-terms';
import type { pageMethods } from '#contract/workbench/pages';
import { type CallApp, writeDraft } from '../bridge/app-files';
import { readPageTexts, renderPageJpeg } from '../pdfjs/page-previews';

export function createPageHandlers(callApp: CallApp): Handlers<typeof pageMethods> {
  return {
    async renderPage(params, { signal }) {
      const { bytes, ...page } = await renderPageJpeg(callApp, params, signal);
      return { ...page, image: await writeDraft(callApp, 'page.jpg', bytes) };
    },

    async indexPages(params, { signal }) {
      const { texts, pageCount } = await readPageTexts(callApp, params, signal);
      const pages = texts.map((text, index) => ({
        page: params.firstPage + index,
        text,
        folded: foldText(text),
      }));
      const firstPages = new Map<string, number>();
      for (const { page, folded } of pages.toReversed())
        for (const term of termsOf(folded)) firstPages.set(term, page);
      return { pages, terms: [...firstPages], pageCount };
    },
  };
}
