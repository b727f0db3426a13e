import { chunk } from 'es-toolkit';
import { dueJobs, rateCountsBefore } from '@domain/queries/core';
import type { Job, JobKind } from '@domain/records/machinery';
import { Refused } from '@domain/refusal';
import { DAY } from '@domain/time';
import { retryDelay, type Run } from './run';

/** Must be safe to run twice, late, and at once with itself. */
type JobHandler = (run: Run, job: Job) => Promise<unknown>;
export type JobHandlers = Record<JobKind, JobHandler>;

const PAGE = 100;
const MOST_PAGES = 50;
const JOBS_AT_ONCE = 10;

function describe(error: unknown) {
  return error instanceof Refused
    ? [error.refusal.code, ...Object.values(error.refusal.facts ?? {})].join(
        ' ',
      )
    : String(error).slice(0, 300);
}

async function attempt(run: Run, handlers: JobHandlers, job: Job) {
  let lastError: string | null = null;
  try {
    await handlers[job.kind](run, job);
  } catch (error) {
    lastError = describe(error);
    const { kind, subjectId, attempts } = job;
    run.log.error('Job failed', { kind, subjectId, attempts, lastError });
  }
  await run.transact(async work => {
    if ((await work.get('jobs', job.id))?.token !== job.token) {
      return;
    }
    if (lastError) {
      work.update('jobs', job.id, { lastError });
    } else {
      work.delete('jobs', job.id);
    }
  });
}

/** Tries what the run owes now. What fails stays stored, for the sweep. */
export async function emptyOutbox(run: Run, handlers: JobHandlers) {
  while (run.outbox.length > 0) {
    await Promise.allSettled(
      run.outbox
        .splice(0, JOBS_AT_ONCE)
        .map(job => attempt(run, handlers, job)),
    );
  }
}

/** Claims a job that is due for one more try. */
export const takeUp = (run: Run, id: string) =>
  run.transact(async work => {
    const job = await work.get('jobs', id);
    if (!job || job.dueAt > work.now) {
      return null;
    }
    const attempts = job.attempts + 1;
    const taken = { ...job, attempts, dueAt: work.now + retryDelay(attempts) };
    work.set('jobs', taken);
    return taken;
  });

async function forgetOldRates(run: Run) {
  const stale = await run.db.list(rateCountsBefore(run.now() - DAY, 400));
  if (stale.length > 0) {
    await run.transact(async work =>
      stale.forEach(({ id }) => work.delete('rateCounts', id)),
    );
  }
}

/** Does every job that is due. A failing one waits, and blocks no other. */
export async function sweep(run: Run, handlers: JobHandlers) {
  for (let page = 0; page < MOST_PAGES; page += 1) {
    const due = await run.db.list(dueJobs(run.now(), PAGE));
    for (const group of chunk(due, JOBS_AT_ONCE)) {
      await Promise.allSettled(
        group.map(async ({ id }) => {
          const job = await takeUp(run, id);
          return job && attempt(run, handlers, job);
        }),
      );
      await emptyOutbox(run, handlers);
    }
    if (due.length < PAGE) {
      break;
    }
  }
  await forgetOldRates(run);
}
