export type ReadRange = (position: number, length: number) => Promise<Uint8Array>;

/** One trip to the app costs about as much as moving this many bytes. */
const SMALLEST_READ = 2 ** 15;
const LARGEST_READ_AHEAD = 2 ** 20;
/** A file up to this size is read in one go. */
const SMALL_FILE = 2 ** 20;
/** Of a larger one, this much of each end is asked for at once: most of what opening it needs is there. */
const END_BYTES = 2 ** 17;
const WINDOWS_KEPT = 8;

interface Window {
  start: number;
  end: number;
  bytes: Promise<Uint8Array>;
}

/** Serves small reads from larger ones, which double while a reader moves steadily either way. */
export function readingAhead(read: ReadRange, size: number): ReadRange {
  const windows: Window[] = [];

  function fetchWindow(from: number, to: number): Window {
    const [start, end] = [Math.max(0, from), Math.min(size, to)];
    const window = { start, end, bytes: read(start, end - start) };
    windows.unshift(window);
    windows.splice(WINDOWS_KEPT);
    return window;
  }

  function plan(start: number, end: number): [start: number, end: number] {
    const grown = (last: Window): number => Math.min(2 * (last.end - last.start), LARGEST_READ_AHEAD);
    // A large read is one image or font, and says nothing about what is wanted next.
    if (end - start <= SMALLEST_READ) {
      const behind = windows.find((window) => window.end === start);
      if (behind) return [start, start + grown(behind)];
      const ahead = windows.find((window) => window.start === end);
      if (ahead) return [end - grown(ahead), end];
    }
    return [start, start + SMALLEST_READ];
  }

  if (size <= SMALL_FILE) fetchWindow(0, size);
  else
    for (const start of [0, Math.ceil(size / SMALLEST_READ) * SMALLEST_READ - END_BYTES])
      fetchWindow(start, start + END_BYTES);

  return async (position, length) => {
    const end = position + length;
    let window = windows.find((kept) => kept.start <= position && end <= kept.end);
    if (!window) {
      const [from, to] = plan(position, end);
      if (length >= to - from) return read(position, length);
      window = fetchWindow(from, to);
    }
    return (await window.bytes).slice(position - window.start, end - window.start);
  };
}
