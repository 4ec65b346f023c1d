import { link, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { DelayedError, type Job } from 'bullmq';
import { FILE_LIFETIME_MS } from '#contract/http';
import { scheduleExpiry } from '../expiry';
import { log, reportError } from '../monitor';
import type { Services } from '../services';
import type { JobSettings } from '../settings';
import { remove, statIfPresent } from '../store/data-folder';
import type { JobOrder, Outcome } from '../store/job-store';
import { derivedKey } from '../store/keys';
import { type Sandbox, type SandboxEnd, startSandbox } from './sandbox';

/** How often a running job reports progress and looks for a cancellation from any process. */
const CHECK_EVERY_MS = 200;
/** Size says little about how long a PDF takes, so a job counts as long once it has run for this long. */
const LONG_AFTER_MS = 10_000;
const LONG_RETRY_MS = 3_000;
const SHUTDOWN_GRACE_MS = 5_000;

const failure = (code: Outcome['code'], error: string): Outcome => ({ state: 'failed', code, error });
const INPUT_GONE = failure('not-found', 'The uploaded file has expired or been deleted');

/** Takes jobs from the queue and runs each in a sandbox. Long jobs get at most half of the places. */
export class JobWorker {
  readonly #worker;
  readonly #longJobs = new Set<string>();
  #spare: Sandbox;
  #stopAt = Infinity;

  constructor(
    private readonly services: Services,
    private readonly settings: JobSettings,
  ) {
    this.#spare = this.#startSandbox();
    this.#worker = services.queues.work('jobs', settings.jobs, (entry, token) => this.#process(entry, token));
  }

  /** Jobs that do not finish in a few seconds go back to the queue. */
  async stop(): Promise<void> {
    this.#stopAt = Date.now() + SHUTDOWN_GRACE_MS;
    await this.#worker.close();
    await this.#spare.kill();
  }

  #startSandbox(): Sandbox {
    return startSandbox(this.services.folder.work, this.settings);
  }

  #takeSandbox(): Sandbox {
    const sandbox = this.#spare.isAlive() ? this.#spare : this.#startSandbox();
    this.#spare = this.#startSandbox();
    return sandbox;
  }

  #takeLongPlace(id: string): boolean {
    if (this.#longJobs.size < Math.max(1, Math.floor(this.settings.jobs / 2))) this.#longJobs.add(id);
    return this.#longJobs.has(id);
  }

  async #process(entry: Job<{ long?: boolean }>, token?: string): Promise<void> {
    const { jobs, files, folder } = this.services;
    const id = String(entry.id);
    const order = await jobs.order(id);
    if (!order) return;
    const earlier = await jobs.attempt(id);
    const abandoned = earlier?.workspace ?? earlier?.abandoned;
    if (abandoned) {
      await jobs.recordAttempt(id, { state: 'queued', progress: 0, abandoned });
      await remove(join(folder.work, abandoned));
    }

    const started = Date.now();
    const mustWait = entry.data.long && !this.#takeLongPlace(id);
    const outcome = await this.#settle(id, order, !mustWait).finally(() => this.#longJobs.delete(id));
    if (!outcome) {
      await jobs.recordAttempt(id, { state: 'queued', progress: 0 });
      if (Date.now() - started > LONG_AFTER_MS) await entry.updateData({ long: true });
      await entry.moveToDelayed(Date.now() + LONG_RETRY_MS, token);
      throw new DelayedError();
    }

    const resultKey = derivedKey('result', id);
    const standing = await jobs.end(id, outcome);
    if (standing?.state !== 'done') await files.delete(resultKey);
    await files.keepUntil(order.fileKey, Date.now() + FILE_LIFETIME_MS);
    await scheduleExpiry(this.services, { fileKeys: [order.fileKey, resultKey], jobId: id });
    log.info(
      { kind: order.kind, state: standing?.state, code: standing?.code, ms: Date.now() - started },
      'job',
    );
  }

  /** Resolves to nothing if the job is to wait in the queue again. */
  async #settle(id: string, order: JobOrder, mayRun: boolean): Promise<Outcome | undefined> {
    const { jobs, files } = this.services;
    const ended = await jobs.outcome(id);
    if (ended || !mayRun) return ended;
    const input = await files.find(order.fileKey);
    if (!input) return INPUT_GONE;

    const sandbox = this.#takeSandbox();
    try {
      await jobs.recordAttempt(id, { state: 'processing', progress: 0, workspace: sandbox.workspace });
      await mkdir(dirname(sandbox.output), { recursive: true });
      await link(input.path, sandbox.input);
      const outcome = await this.#supervise(id, order, sandbox);
      const result = outcome?.state === 'done' && (await statIfPresent(sandbox.output));
      if (!result) return outcome;
      await files.adopt(sandbox.output, derivedKey('result', id));
      return { ...outcome, resultBytes: result.size };
    } catch (error) {
      if (error instanceof DelayedError) throw error;
      reportError('job', error);
      return failure('internal', 'The server could not run this job');
    } finally {
      await sandbox.kill();
      await remove(dirname(sandbox.input));
    }
  }

  async #supervise(id: string, order: JobOrder, sandbox: Sandbox): Promise<Outcome | undefined> {
    const { jobs, files } = this.services;
    const started = Date.now();
    let [progress, recorded] = [0, 0];
    let end: SandboxEnd | undefined;
    const running = sandbox
      .run(order, (percent) => {
        progress = percent;
      })
      .then((ending) => {
        end = ending;
      });

    for (;;) {
      await Promise.race([running, setTimeout(CHECK_EVERY_MS)]);
      // This worker was paused for so long that another has the job. This error leaves the queue as it is.
      if ((await jobs.attempt(id))?.workspace !== sandbox.workspace) throw new DelayedError();
      const cancelled = await jobs.outcome(id);
      if (cancelled) return cancelled;
      if (!(await files.find(order.fileKey))) return INPUT_GONE;
      if (end) return outcomeOf(end);

      const elapsed = Date.now() - started;
      if (elapsed > this.settings.jobTimeout * 60_000) {
        return failure(
          'timeout',
          `This PDF took longer than the server's limit of ${this.settings.jobTimeout} minutes`,
        );
      }
      if (Date.now() > this.#stopAt) return undefined;
      if (elapsed > LONG_AFTER_MS) {
        if (!this.#takeLongPlace(id)) return undefined;
        sandbox.lowerPriority();
      }
      if (progress > recorded) {
        recorded = progress;
        await jobs.recordAttempt(id, { state: 'processing', progress, workspace: sandbox.workspace });
      }
    }
  }
}

function outcomeOf(end: SandboxEnd): Outcome {
  if (end.type === 'end') {
    if (end.crash) reportError('job', Object.assign(new Error(), end.crash));
    return { state: end.result.code ? 'failed' : 'done', ...end.result };
  }
  // The watchdog and the kernel kill a process that is too large; V8 aborts it.
  if (end.signal === 'SIGKILL' || end.signal === 'SIGABRT') {
    return failure('too-large', 'This PDF needs more memory than the server allows');
  }
  reportError('job', Object.assign(new Error('The job process died'), { code: end.signal }));
  return failure('internal', 'This PDF could not be processed');
}
