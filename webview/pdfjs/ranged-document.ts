import { CodedError } from '#contract/errors';
import type { LentFile } from '#contract/file-access';
import { type CallApp, readAsset, readLentFile } from '../bridge/app-files';
import { type PdfSource, PdfWorker, type Service } from './pdf-worker';

export function lentSource(call: CallApp, file: LentFile, password?: string): PdfSource {
  return {
    size: file.size,
    password,
    read: (position, length) => readLentFile(call, file, position, length),
    readAsset: (name) => readAsset(call, name),
  };
}

/** A PDF of any size in bounded memory: when its worker is spent, it moves to a fresh one. */
export class RangedDocument {
  #worker = PdfWorker.take();
  #pageCount: Promise<number>;
  #closed = false;

  /** Starts opening the file. The caller closes it, whether or not that succeeds. */
  constructor(readonly source: PdfSource) {
    this.#pageCount = this.#worker.open(source);
  }

  /** Rejects with `password-required`, `wrong-password`, `damaged`, `not-pdf` or `too-large`. */
  pageCount(): Promise<number> {
    return this.#pageCount;
  }

  async use<T>(work: (service: Service) => Promise<T>): Promise<T> {
    if (this.#worker.isSpent && !this.#closed) {
      void this.#worker.retire();
      this.#worker = PdfWorker.take();
      this.#pageCount = this.#worker.open(this.source);
    }
    const worker = this.#worker;
    await this.#pageCount;
    if (this.#closed) throw new CodedError('cancelled', 'Cancelled');
    return worker === this.#worker ? worker.call(work) : this.use(work);
  }

  close(): void {
    if (!this.#closed) this.#worker.release();
    this.#closed = true;
  }
}
