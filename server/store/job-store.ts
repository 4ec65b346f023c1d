import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_LIFETIME_MS, type JobRequest, type JobStatus } from '#contract/http';
import type { DataFolder } from './data-folder';
import { remove } from './disk';
import { createRecord, readRecord, replaceRecord } from './records';

/** A request as it is kept: the install id is not. */
export type JobOrder = JobRequest & { installId?: undefined };

/** The latest try at a job. `workspace` names its folder under `work`. */
export interface Attempt {
  state: 'queued' | 'processing';
  progress: number;
  workspace?: string;
  /** An earlier try's folder, named until it has surely been removed. */
  abandoned?: string;
}

export type Outcome = Omit<JobStatus, 'state' | 'progress' | 'resultUrl'> & {
  state: 'done' | 'failed' | 'cancelled';
};

/** A folder for each job, which the server and every worker can read and write without a lock. */
export class JobStore {
  constructor(private readonly folder: DataFolder) {}

  #path(id: string, record: 'order' | 'attempt' | 'outcome'): string {
    return join(this.folder.jobs, id, `${record}.json`);
  }

  async create(id: string, order: JobOrder): Promise<void> {
    await mkdir(join(this.folder.jobs, id), { recursive: true });
    await createRecord(this.#path(id, 'order'), order);
  }

  order(id: string): Promise<JobOrder | undefined> {
    return readRecord(this.#path(id, 'order'));
  }

  attempt(id: string): Promise<Attempt | undefined> {
    return readRecord(this.#path(id, 'attempt'));
  }

  recordAttempt(id: string, attempt: Attempt): Promise<void> {
    return replaceRecord(this.#path(id, 'attempt'), attempt);
  }

  outcome(id: string): Promise<(Outcome & { expiresAt: number }) | undefined> {
    return readRecord(this.#path(id, 'outcome'));
  }

  /** A job ends once: if it is cancelled as it finishes, whichever came first stands and is returned. */
  async end(id: string, outcome: Outcome): Promise<Outcome | undefined> {
    await createRecord(this.#path(id, 'outcome'), { ...outcome, expiresAt: Date.now() + FILE_LIFETIME_MS });
    return this.outcome(id);
  }

  delete(id: string): Promise<void> {
    return remove(join(this.folder.jobs, id));
  }
}
