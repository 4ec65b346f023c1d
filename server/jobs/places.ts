/** Long jobs may fill every place, but only the half that were ordered first are sure to keep theirs. */
export class Places {
  readonly #orderedAt = new Map<string, number>();
  readonly #long = new Set<string>();

  constructor(private readonly count: number) {}

  take(id: string, orderedAt: number): void {
    this.#orderedAt.set(id, orderedAt);
  }

  markLong(id: string): void {
    this.#long.add(id);
  }

  isLong(id: string): boolean {
    return this.#long.has(id);
  }

  release(id: string): void {
    this.#orderedAt.delete(id);
    this.#long.delete(id);
  }

  /** Whether this is the job to stop if a new one is waiting. */
  isFirstToYield(id: string): boolean {
    const sure = Math.max(1, Math.floor(this.count / 2));
    const long = [...this.#orderedAt].filter(([other]) => this.isLong(other)).sort(([, a], [, b]) => a - b);
    return this.#orderedAt.size >= this.count && long.length > sure && long.at(-1)?.[0] === id;
  }
}
