/** Less than a frame. */
const BUSY_MS = 12;

/** For long runs of calls that block the JavaScript thread. Await the result between them, so that lists still scroll. */
export function createRest(): () => Promise<void> {
  let restedAt = Date.now();
  return async () => {
    if (Date.now() - restedAt <= BUSY_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = Date.now();
  };
}
