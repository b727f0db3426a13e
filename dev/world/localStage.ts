import { invariant, omit, retry } from 'es-toolkit';
import { HOUR } from '@domain/time';
import { HOST, type Ports } from '../stack/addresses';
import { createStandIns } from '../standIns/standIns';
import { freshState } from '../standIns/state';
import { connectToEmulators, type Stage } from './stage';

const MOST_WIPES = 10;

type Options = Pick<Stage, 'pictures'> & {
  /** A stopped clock stands on a whole hour, and moves only when it is set. */
  clock: 'running' | 'stopped';
};

/** A stage whose clock and stand-ins live in this process. */
export function localStage(
  ports: Ports,
  projectId: string,
  { clock, pictures }: Options,
) {
  const stoppedAt = Math.floor(Date.now() / HOUR) * HOUR;
  const unmoved = () => (clock === 'running' ? Date.now() : stoppedAt);
  let offset = 0;
  const now = () => unmoved() + offset;
  const standIns = createStandIns(now);
  const { server, isEmpty, close } = connectToEmulators(ports, projectId);
  const wipe = (port: number, path: string) =>
    fetch(`http://${HOST}:${port}/emulator/v1/projects/${projectId}/${path}`, {
      method: 'DELETE',
    });

  const stage: Stage = {
    server: { ...server, ...omit(standIns, ['state']), now },
    projectId,
    pictures,
    setClock: async time => (offset = time - unmoved()),
    control: async switches => Object.assign(standIns.state.switches, switches),
    observe: async () => standIns.state,
    async reset() {
      // A trigger that is still running makes a wipe fail, or writes after it.
      await retry(async () => {
        await wipe(ports.firestore, 'databases/(default)/documents');
        invariant(await isEmpty(), 'The emulator would not empty Firestore.');
      }, MOST_WIPES);
      await wipe(ports.auth, 'accounts');
      Object.assign(standIns.state, freshState());
      offset = 0;
    },
    close,
  };
  return { ...stage, standIns };
}
