import type { Collection } from '@domain/records';
import { dispatch } from './core/dispatch';
import { emptyOutbox, sweep } from './core/jobs';
import { startRun, type Run } from './core/run';
import type { Server } from './core/server';
import { actions, jobHandlers, triggers } from './registry';

// Work left after the response loses its CPU, so the outbox is emptied first.
export async function invoke<Result>(
  server: Server,
  body: (run: Run) => Promise<Result>,
) {
  const run = startRun(server);
  try {
    return await body(run);
  } finally {
    await emptyOutbox(run, jobHandlers);
  }
}

export async function answerRequest(
  server: Server,
  userId: string | null,
  request: unknown,
) {
  const reply = await invoke(server, run =>
    dispatch(run, actions, userId, request),
  );
  return { ...reply, now: server.now() };
}

export const sweepJobs = (server: Server) =>
  invoke(server, run => sweep(run, jobHandlers));

export const followCreated = (
  server: Server,
  collection: Collection,
  id: string,
) => invoke(server, async run => triggers[collection]?.(run, id));
