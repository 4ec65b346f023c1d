/** Long jobs may fill every place, but only the oldest half are sure to keep theirs. */
export class Places {
  readonly #running = new Set<string>();
  readonly #long = new Set<string>();

  constructor(private readonly count: number) {}

  take(id: string): void {
    this.#running.add(id);
  }

  markLong(id: string): void {
    this.#long.add(id);
  }

  release(id: string): void {
    this.#running.delete(id);
    this.#long.delete(id);
  }

  /** Whether this is the job to stop if a new one is waiting: the newest long one has least to lose. */
  isFirstToYield(id: string): boolean {
    const sure = Math.max(1, Math.floor(this.count / 2));
    return this.#running.size >= this.count && this.#long.size > sure && [...this.#long].at(-1) === id;
  }
}
