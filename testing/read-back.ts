import { execFileSync, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './scratch';

interface Bookmark {
  title: string;
  destpageposfrom1: number | null;
  kids: Bookmark[];
}

/** What poppler and qpdf make of a PDF. Pages count from 1. */
export function readBack(bytes: Uint8Array, password = '') {
  const path = join(scratchFolder(), 'file.pdf');
  writeFileSync(path, bytes);
  const run = (program: string, ...words: string[]) =>
    execFileSync(program, words, { maxBuffer: 2 ** 28, stdio: 'pipe' });
  const poppler = (program: string, ...words: string[]) => run(program, '-upw', password, ...words);
  const qpdf = (...words: string[]) =>
    run('qpdf', `--password=${password}`, '--warning-exit-0', path, ...words);
  const json = (key: string) => JSON.parse(qpdf('--json', `--json-key=${key}`).toString())[key];

  return {
    path,
    /** Empty for a sound file. */
    problems: () => spawnSync('qpdf', [`--password=${password}`, '--check', path]).stderr.toString(),
    isEncrypted: (): boolean => json('encrypt').encrypted,
    texts: () =>
      poppler('pdftotext', path, '-')
        .toString()
        .split('\f')
        .slice(0, -1)
        .map((text) => text.trim()),
    /** Every object, with streams decoded, for searching. */
    source: () => qpdf('--qdf', '--decrypt', '--object-streams=disable', '-').toString('latin1'),
    /** As shown, in whole points. */
    sizes: () =>
      [
        ...poppler('pdfinfo', '-l', '9999', path)
          .toString()
          .matchAll(/size: +(\S+) x (\S+).*\n.*rot: +(\d+)/g),
      ].map(([, width, height, turn]) =>
        (Number(turn) % 180 ? [height, width] : [width, height]).map((side) => Math.round(Number(side))),
      ),
    /** As in "Part > Chapter: 3". */
    bookmarks() {
      const list = (items: Bookmark[], prefix: string): string[] =>
        items.flatMap(({ title, destpageposfrom1, kids }) => [
          `${prefix}${title}: ${destpageposfrom1}`,
          ...list(kids, `${prefix}${title} > `),
        ]);
      return list(json('outlines'), '');
    },
    /** The page that each internal link leads to, in order. */
    linkTargets: () =>
      [
        ...poppler('pdftohtml', '-xml', '-i', '-stdout', path)
          .toString()
          .matchAll(/href="[^"]*\.html#(\d+)"/g),
      ].map(([, page]) => Number(page)),
    fields: (): Record<string, unknown> =>
      Object.fromEntries(
        json('acroform').fields.map((field: { fullname: string; value: unknown }) => [
          field.fullname,
          typeof field.value === 'string' ? field.value.replace(/^u:/, '') : field.value,
        ]),
      ),
    attachments: () =>
      Object.keys(json('attachments')).map((key) => qpdf(`--show-attachment=${key}`).toString()),
    /** Each placing of an image or mask. */
    images: () =>
      poppler('pdfimages', '-list', path)
        .toString()
        .split('\n')
        .slice(2, -1)
        .map((line) => line.trim().split(/ +/))
        .map(([, , type, width, height, colour, , bits, encoding, , object, , dpi]) => ({
          ...{ type, colour, encoding, object },
          ...{ width: Number(width), height: Number(height), bits: Number(bits), dpi: Number(dpi) },
        })),
    /** A page at one pixel a point. */
    picture(page = 1) {
      const file = poppler('pdftoppm', '-cropbox', '-r', '72', '-f', `${page}`, '-l', `${page}`, path);
      const [header, ...size] = /^P6\s(\d+) (\d+)\s255\s/.exec(file.toString('latin1', 0, 32))!;
      const [width = 0, height = 0] = size.map(Number);
      const at = (x: number, y: number) => {
        const start = header.length + 3 * (Math.floor(y) * width + Math.floor(x));
        return [...file.subarray(start, start + 3)];
      };
      /** The share of dark pixels in a rectangle. */
      const inkIn = (left: number, top: number, right: number, bottom: number) => {
        let dark = 0;
        for (let y = top; y < bottom; y++)
          for (let x = left; x < right; x++) dark += Number(at(x, y)[1]! < 160);
        return dark / ((right - left) * (bottom - top));
      };
      return { width, height, at, inkIn, samples: file.subarray(header.length) };
    },
  };
}
