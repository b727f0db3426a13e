import { once } from 'es-toolkit';
import { controlClient } from '../stack/controlClient';

export const control = controlClient(location.origin);

const changes = once(() => new EventSource('/control/changes'));

export function onServerChange(what: 'code' | 'clock', listener: () => void) {
  const filter = ({ data }: MessageEvent) => data === what && listener();
  changes().addEventListener('message', filter);
  return () => changes().removeEventListener('message', filter);
}

/** Gives the id of the stack's run, each time the page connects to it. */
export const onConnection = (listener: (runId: string) => void) =>
  changes().addEventListener('run', ({ data }) => listener(data));
