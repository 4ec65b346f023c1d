import { Unzip, UnzipInflate } from 'fflate';
import type { ByteSource } from '../host';
import type { PageContent, Word } from '../pdf/page-content';
import type { Span } from './ooxml/office-package';

/** A run of letters, or one letter of a script that is written without spaces. */
const TOKEN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Hangul}]{4,}/gu;
const SAMPLES_PER_PAGE = 24;
/** Mended hyphens and dates turned into values change a few words, but never half of them. */
const MIN_FOUND = 0.5;
const MIN_SAMPLES = 4;
const CHUNK_BYTES = 256 * 1024;

/** Remembers some words from all over each page, and later looks for them in the finished file. */
export class TextCheck {
  readonly #samples = new Map<number, Set<string>>();

  sample({ index, words }: PageContent): void {
    const tokens = new Set<string>();
    const step = Math.ceil(words.length / SAMPLES_PER_PAGE);
    for (let at = 0; at < words.length; at += step) {
      const token = words[at]!.text.match(TOKEN)?.[0];
      if (token) tokens.add(token);
    }
    this.#samples.set(index, tokens);
  }

  /** These words are shown in a picture. */
  excuse(pageIndex: number, words: Word[]): void {
    for (const { text } of words) this.#samples.get(pageIndex)?.delete(text.match(TOKEN)?.[0] ?? '');
  }

  /** The indexes of the pages whose text is missing from `file`, and how many pages could be judged. */
  async run(file: ByteSource, mediaSpans: Span[] = []): Promise<{ missing: number[]; judged: number }> {
    const unseen = new Set([...this.#samples.values()].flatMap((tokens) => [...tokens]));
    await readText(file, mediaSpans, (text) => {
      for (const token of text.match(TOKEN) ?? []) unseen.delete(token);
    });
    const judged = [...this.#samples].filter(([, tokens]) => tokens.size >= MIN_SAMPLES);
    const missing = judged.filter(
      ([, tokens]) => [...tokens].filter((token) => !unseen.has(token)).length < MIN_FOUND * tokens.size,
    );
    return { missing: missing.map(([index]) => index), judged: judged.length };
  }
}

/** Unzips every XML part, a chunk at a time, and passes on its text without the markup. */
async function readText(file: ByteSource, skipped: Span[], onText: (text: string) => void): Promise<void> {
  const unzip = new Unzip((entry) => {
    const decoder = new TextDecoder();
    let rest = '';
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      if (!entry.name.endsWith('.xml')) return;
      const xml = rest + decoder.decode(chunk, { stream: true });
      const end = xml.lastIndexOf('>') + 1;
      rest = xml.slice(end);
      onText(xml.slice(0, end).replace(/(?:<[^>]*>)+/g, ' '));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  let position = 0;
  for (const [start, end] of [...skipped, [file.size, file.size] as const]) {
    for (; position < start; position += CHUNK_BYTES) {
      unzip.push(await file.read(position, Math.min(CHUNK_BYTES, start - position)));
    }
    position = end;
  }
  unzip.push(new Uint8Array(), true);
}
