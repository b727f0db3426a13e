import { control, onConnection } from './devServer';

const KEY = 'dev.run';

/** The emulators keep nothing from one run to the next, so nor may the browser. */
export async function forgetEarlierRuns() {
  const run = await control<string>('run');
  if ((localStorage.getItem(KEY) ?? run) !== run) {
    localStorage.clear();
  }
  localStorage.setItem(KEY, run);
  onConnection(current => current !== run && location.reload());
}
