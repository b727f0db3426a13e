import { setImmediate } from 'node:timers/promises';

/**
 * The run's clock. Every transaction, read and gateway call waits here for its
 * moment, so functions interleave as the seed decides. Transactions are
 * serialisable, so taking them in turn loses no outcome, and spares the
 * emulator's lock time-outs.
 */
export function createTimeline(stage) {
  const waiting = [];

  const after = (delay, act = () => {}) =>
    new Promise((resolve, reject) => {
      const at = stage.server.now() + delay;
      const happen = () => Promise.resolve().then(act).then(resolve, reject);
      const place = waiting.findLastIndex(event => event.at <= at) + 1;
      waiting.splice(place, 0, { at, happen });
    });

  async function playAll() {
    await setImmediate();
    while (waiting.length > 0) {
      const { at, happen } = waiting.shift();
      await stage.setClock(at);
      await happen();
      // Lets whoever was waiting get as far as their next event.
      await setImmediate();
    }
  }

  /** Plays until nothing waits, or fails after `limit` of real time. */
  const play = limit =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiting.length = 0;
        reject(new Error(`The run did not end within ${limit / 1000} s`));
      }, limit);
      playAll()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });

  return { after, play, isIdle: () => waiting.length === 0 };
}
