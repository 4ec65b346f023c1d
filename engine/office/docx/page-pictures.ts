import type { SourcePage } from '../../layout/document/lay-out-document';
import type { Figure } from '../../layout/figures/figure';
import { unshrinkFigure } from '../../layout/page/oversize';
import type { PictureStore, StoredPicture } from '../pictures';

/** Stores each page's pictures in turn while later pages are laid out. */
export class PagePictures {
  readonly stored = new WeakMap<Figure, StoredPicture>();
  readonly #requests = new WeakMap<SourcePage, Promise<void>>();
  #latest: Promise<void> = Promise.resolve();

  constructor(readonly store: PictureStore) {}

  request(page: SourcePage): void {
    const { prepared, factor } = page;
    const request = this.#latest.then(async () => {
      const pictures = await this.store.store(
        prepared,
        prepared.figures.map((figure) => unshrinkFigure(figure, factor)),
      );
      for (const [at, figure] of prepared.figures.entries()) this.stored.set(figure, pictures[at]!);
    });
    this.#requests.set(page, request);
    // `waitFor` reports a failure; until then it must not count as unhandled.
    this.#latest = request.catch(() => undefined);
  }

  async waitFor(pages: SourcePage[]): Promise<void> {
    for (const page of pages) await this.#requests.get(page);
  }

  /** The document must not be closed under a request that is still running. */
  settle(): Promise<void> {
    return this.#latest;
  }
}
