import { create } from 'zustand';

interface PageLink {
  /** Zero until the first call needs the page; one more for each restart that we ask for. */
  life: number;
  send: ((text: string) => void) | null;
  unavailable: Error | null;
}

/** The state of the hidden workbench page, between the view that hosts it and the lanes. */
export const usePageLink = create<PageLink>(() => ({ life: 0, send: null, unavailable: null }));

export function restartPage(): void {
  usePageLink.setState(({ life }) => ({ life: life + 1, send: null, unavailable: null }));
}

/** Starts the page if need be, and settles when it takes messages or the wait is cancelled. */
export function untilPageReady(signal: AbortSignal): Promise<void> {
  const { life, unavailable } = usePageLink.getState();
  if (life === 0 || unavailable) restartPage();
  return new Promise((resolve, reject) => {
    const check = (): void => {
      const { send, unavailable } = usePageLink.getState();
      if (!send && !unavailable && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', check);
      if (unavailable) reject(unavailable);
      else resolve();
    };
    const unsubscribe = usePageLink.subscribe(check);
    signal.addEventListener('abort', check);
    check();
  });
}
