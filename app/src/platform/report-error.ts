type Listener = (error: unknown) => void;

const listeners = new Set<Listener>();

/** For failures of work that the user did not ask for and cannot act on. */
export function reportError(error: unknown): void {
  console.error(error);
  for (const listener of listeners) listener(error);
}

export function onErrorReported(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
