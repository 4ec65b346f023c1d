interface Frame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

/** The parts of a Sentry event that may leave the device or the server. */
interface CrashEvent {
  event_id?: string;
  timestamp?: number;
  platform?: string;
  release?: string;
  exception?: { values?: { type?: string; stacktrace?: { frames?: Frame[] } }[] };
}

const CODE_FILE = /([\w.-]+\.(?:[cm]?js|tsx?|(?:js)?bundle|wasm))(?:\?.*)?$/;

/**
 * Sentry's `beforeSend`. Any message, breadcrumb or context could hold a name, a path, a key or a
 * document's words, so the event is rebuilt from the error's type and its place in our code.
 */
export function scrubCrashEvent({ event_id, timestamp, platform, release, exception }: CrashEvent) {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) },
  }));
  return { type: undefined, event_id, timestamp, platform, release, exception: { values } };
}

/** A line of a message can be mistaken for a frame, so only frames in code files are kept. */
function scrubFrame({ filename = '', function: name, lineno, colno }: Frame): Frame[] {
  const file = CODE_FILE.exec(filename)?.[1];
  return file ? [{ filename: file, function: name, lineno, colno }] : [];
}
