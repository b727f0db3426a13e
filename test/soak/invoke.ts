import { Refused } from '@domain/refusal';
import { SECOND } from '@domain/time';
import { tripsOpenTo } from './checks/access';
import { INJECTED, isInjected, strikes } from './faults';
import { faultyGateways } from './faultyGateways';

export function reportUnexpected({ journal }, error, subjectId = 'the run') {
  if (!isInjected(error) && !(error instanceof Refused)) {
    journal.violate('Unexpected error', [subjectId], error.stack ?? error);
  }
}

/** Takes one step of a function, unless it has died or dies now. */
function stepper(soak, entry, timeout) {
  const { luck, timeline } = soak;
  const pace = luck.wait(20, 500);
  let isDead = false;
  return act => {
    const delay =
      !isDead && strikes(soak, 'functionStalled', entry)
        ? luck.whole(SECOND, timeout)
        : luck.wait(1, pace);
    return timeline.after(delay, () => {
      isDead ||=
        soak.now() > entry.at + timeout || strikes(soak, 'functionDied', entry);
      if (isDead) {
        throw new Error(INJECTED);
      }
      return act();
    });
  };
}

function faultyDatabase(soak, invocation) {
  const { entry, step, report } = invocation;
  const { db, records } = soak;

  const onDatabase =
    act =>
    (...args) =>
      step(async () => {
        const result = await act(...args).catch(error => {
          // The job runner swallows errors, so they are looked at here.
          report(error);
          throw error;
        });
        if (strikes(soak, 'databaseFailed', entry)) {
          throw new Error(INJECTED);
        }
        return result;
      });

  async function transact(body) {
    invocation.openTrips = tripsOpenTo(soak, entry.actor);
    if (strikes(soak, 'transactionRerun', entry)) {
      const abort = () => Promise.reject(new Error(INJECTED));
      await db.transact(tx => body(tx).then(abort)).catch(report);
    }
    return records.transact(db, body, writes => {
      writes.forEach(({ id }) => entry.touched.add(id));
      invocation.onCommit?.(writes);
    });
  }

  return Object.fromEntries(
    Object.entries({ ...db, transact }).map(([name, act]) => [
      name,
      onDatabase(act),
    ]),
  );
}

/** Runs one entry point on a server of its own, and gives how it ended. */
export async function invoke(soak, entry, { timeout, onCommit, run }) {
  const label = `step ${entry.step}`;
  const report = (error, subjectId = label) =>
    reportUnexpected(soak, error, subjectId);
  const step = stepper(soak, entry, timeout);
  const invocation = { entry, step, report, onCommit, openTrips: [] };
  const server = {
    ...soak.stage.server,
    ...faultyGateways(soak, invocation),
    db: faultyDatabase(soak, invocation),
    auth: new Proxy(soak.stage.server.auth, {
      get:
        (auth, method) =>
        (...args) =>
          step(() => auth[method](...args)),
    }),
    log: {
      info() {},
      error: (message, { error, lastError, kind = '', subjectId }) =>
        report(`${message} ${kind}: ${error ?? lastError}`, subjectId),
    },
  };
  entry.touched.add(label);
  entry.outcome = await run(server, invocation).catch(error => {
    report(error);
    return 'died';
  });
  return entry.outcome;
}
