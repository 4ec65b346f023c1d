import { EngineError } from '../errors';
import { type ByteSource, subtask, type Task } from '../host';
import { memorySource } from '../memory-file';
import { type LoadedPdf, loadPdf } from '../pdf/load-pdf';
import { type WrittenFile, writePdf } from '../pdf/write-pdf';
import { changedPages } from './compare-pages';
import { dropPressProfiles } from './drop-press-profiles';
import type { Edit } from './edit';
import { shrinkFonts } from './fonts/shrink-fonts';
import { type ImageEdit, isImage, type ListedImage, listImages, shrinkImages } from './images/shrink-images';
import type { ImageQuality } from './levels';
import { mergeDuplicates } from './merge-duplicates';
import { shrinkContents } from './shrink-contents';
import { withStandIns } from './stand-ins';
import { deflate, streamsOf } from './streams';
import { surveyPdf } from './survey';
import { archivalPart, dropClutter, dropUnusedResources, repackStreams } from './tidy';

/** A PDF on its way to being smaller. Its images can be redone at any quality, and any edit taken back. */
export class Draft {
  private imageEdits: ImageEdit[] = [];
  /** Only the part that is written to takes memory. */
  private readonly buffer: Uint8Array;
  private written: WrittenFile = { size: 0, imageSpans: [] };
  private original?: ByteSource;

  private constructor(
    readonly pdf: LoadedPdf,
    private readonly file: Uint8Array,
    private images: ListedImage[],
    /** In the order in which they are suspected. */
    private otherEdits: Edit[][],
  ) {
    this.buffer = new Uint8Array(file.length);
  }

  /** Loads a PDF and does all that does not depend on the quality. */
  static async open(source: ByteSource, password: string, task: Task): Promise<Draft> {
    const file = await source.read();
    const pdf = await loadPdf(memorySource(source.name, file), { passwords: [password] });
    dropClutter(pdf);
    mergeDuplicates(pdf.context, pdf.trailer);
    const survey = await surveyPdf(pdf, subtask(task, 0, 0.3));
    dropUnusedResources(survey);
    const originals = new Set(streamsOf(pdf.context).map(([, stream]) => stream));
    const contents = await shrinkContents(pdf, survey, subtask(task, 0.3, 0.8));
    const fonts = await shrinkFonts(pdf, survey, task);
    // PDF/A depends on its profiles.
    const profiles = archivalPart(pdf) > 0 ? [] : dropPressProfiles(pdf);
    await repackStreams(pdf, (stream) => isImage(stream) || !originals.has(stream), task);
    return new Draft(pdf, file, listImages(pdf, survey), [profiles, fonts, contents]);
  }

  /** Undefined quality changes no pixel. Returns the size that the file would have. */
  async setQuality(quality: ImageQuality | undefined, task: Task): Promise<number> {
    for (const edit of this.imageEdits) edit.undo();
    this.imageEdits = await shrinkImages(this.images, quality, task);
    return this.write(task);
  }

  /** The file as last written, which must have been smaller than the original. */
  get bytes(): Uint8Array {
    return this.buffer.subarray(0, this.written.size);
  }

  /** The index of the page whose own images shrank most. */
  get mostChangedPage(): number {
    const saved = this.pdf.pages.map(() => 0);
    for (const { pages, savedBytes } of this.imageEdits)
      for (const page of pages) saved[page]! += savedBytes / pages.size;
    return saved.reduce((best, bytes, page) => (bytes > saved[best]! ? page : best), 0);
  }

  /**
   * Compares every page with the original. On a page that differs it takes back, for good, one kind of
   * edit after another until the page is right. Returns the size that is left.
   */
  async verify(task: Task): Promise<number> {
    let pages = [...this.pdf.pages.keys()];
    for (let round = task; this.written.size < this.file.length; round = subtask(task, 1, 1)) {
      pages = await this.findChangedPages(pages, round);
      if (pages.length === 0) break;
      this.takeBack(pages);
      await this.write(task);
    }
    return this.written.size;
  }

  private async write({ signal }: Task): Promise<number> {
    const { pdf, buffer } = this;
    let position = 0;
    const write = async (chunk: Uint8Array): Promise<void> => {
      if (position + chunk.length <= buffer.length) buffer.set(chunk, position);
      position += chunk.length;
    };
    // PDF/A-1 forbids object streams.
    const objectStreams = archivalPart(pdf) !== 1;
    this.written = await writePdf(pdf, { write }, { signal, deflate, lock: pdf.lock, objectStreams });
    return this.written.size;
  }

  private async findChangedPages(pages: number[], task: Task): Promise<number[]> {
    const { file, pdf } = this;
    const spans = this.images.flatMap(
      ({
        image: {
          stream: { contents },
        },
      }) => {
        const start = contents.byteOffset - file.byteOffset;
        return contents.buffer === file.buffer ? [[start, start + contents.length] as const] : [];
      },
    );
    this.original ??= await withStandIns(pdf.name, file, spans, subtask(task, 0, 0.2));
    const result = await withStandIns(pdf.name, this.bytes, this.written.imageSpans, subtask(task, 0.2, 0.3));
    const withNewImages = new Set(this.imageEdits.flatMap((edit) => [...edit.pages]));
    const comparison = {
      original: this.original,
      result,
      password: pdf.lock?.password,
      pages,
      withNewImages,
    };
    return changedPages(comparison, subtask(task, 0.3, 1));
  }

  private takeBack(pages: number[]): void {
    const blamed = new Set<Edit>();
    for (const page of pages) {
      const kinds = [this.imageEdits, ...this.otherEdits];
      const suspects = kinds
        .map((edits) => edits.filter((edit) => edit.pages.has(page)))
        .find((edits) => edits.length > 0);
      if (!suspects) {
        throw new EngineError(
          'check-failed',
          this.pdf.name,
          `Page ${page + 1} would change, so this PDF was not compressed`,
        );
      }
      for (const edit of suspects) blamed.add(edit);
    }
    for (const edit of blamed) edit.undo();
    const kept = new Set(this.imageEdits.filter((edit) => blamed.has(edit)).map((edit) => edit.original));
    this.images = this.images.filter(({ image }) => !kept.has(image.stream));
    this.imageEdits = this.imageEdits.filter((edit) => !blamed.has(edit));
    this.otherEdits = this.otherEdits.map((edits) => edits.filter((edit) => !blamed.has(edit)));
  }
}
