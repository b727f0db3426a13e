import { delay } from 'es-toolkit';
import type { Device } from '@/device/device';
import { onServerChange } from '../devServer';
import { phone } from './phone';

let calls: Promise<unknown> = Promise.resolve();

const send = window.fetch.bind(window);

async function wholeAnswer(response: Response) {
  const text = await response.text();
  return Object.assign(response, { json: async () => JSON.parse(text) });
}

window.fetch = (url, options) => {
  if (!String(url).endsWith('/api')) {
    return send(url, options);
  }
  const call = send(url, options).then(wholeAnswer);
  calls = Promise.allSettled([calls, call]).then(() => delay(0));
  return call;
};

/** Ends when the app has taken in the answer to each call that it has sent. */
const callsAnswered = () => calls;

const { clockAhead } = phone();

export const clock: Device['clock'] = {
  now: () => Date.now() + clockAhead,
  // Here the server's clock jumps, and an answer on its way bears the old time.
  onJump(listener) {
    let wanted = true;
    const stop = onServerChange('clock', () =>
      callsAnswered().then(() => wanted && listener()),
    );
    return () => {
      wanted = false;
      stop();
    };
  },
};

// For browser tests.
Object.assign(window, { callsAnswered });
