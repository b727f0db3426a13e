import { randomUUID } from 'node:crypto';
import type { Job, JobKind } from '@domain/records/machinery';
import { HOUR, MINUTE } from '@domain/time';
import type { Transaction } from './database';
import type { Server } from './server';

/** One transaction. Nothing outside may happen in it: it records what is owed. */
export type Work = Transaction & {
  now: number;
  /** Replaces any job of the same kind, subject and detail. */
  owe(
    kind: JobKind,
    subjectId: string,
    options?: { dueAt?: number; detail?: string },
  ): void;
  forgive(kind: JobKind, subjectId: string): void;
};

export type Transact = <Result>(
  body: (work: Work) => Promise<Result>,
) => Promise<Result>;

/** One invocation of a function. */
export type Run = Server & {
  transact: Transact;
  /** Jobs that its transactions owe now, to be tried before it answers. */
  outbox: Job[];
};

/** How long a job that has been taken up is left alone before another try. */
export const retryDelay = (attempts: number) =>
  Math.min(2 ** attempts * MINUTE, HOUR);

const jobId = (kind: JobKind, subjectId: string, detail = '') =>
  [kind, subjectId, detail].filter(Boolean).join('_');

export function startRun(server: Server): Run {
  const outbox: Job[] = [];
  const transact: Transact = async body => {
    const owedNow = new Map<string, Job>();
    const result = await server.db.transact(tx => {
      owedNow.clear();
      const now = server.now();
      return body({
        ...tx,
        now,
        owe(kind, subjectId, { dueAt = now, detail = '' } = {}) {
          const id = jobId(kind, subjectId, detail);
          const isDue = dueAt <= now;
          const job = {
            id,
            kind,
            subjectId,
            detail,
            token: randomUUID(),
            lastError: null,
            // This run takes up what is due now, so the sweep leaves it alone.
            attempts: isDue ? 1 : 0,
            dueAt: isDue ? now + retryDelay(1) : dueAt,
          };
          tx.set('jobs', job);
          owedNow.delete(id);
          if (isDue) {
            owedNow.set(id, job);
          }
        },
        forgive(kind, subjectId) {
          tx.delete('jobs', jobId(kind, subjectId));
          owedNow.delete(jobId(kind, subjectId));
        },
      });
    });
    outbox.push(...owedNow.values());
    return result;
  };
  return { ...server, transact, outbox };
}
