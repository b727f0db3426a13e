import { pageUrl, PROJECT_ID, type Ports } from '../stack/addresses';
import { controlClient } from '../stack/controlClient';
import { connectToEmulators, type Stage } from './stage';

/** The stage of a stack that runs in another process, shared with its page. */
export function remoteStage(ports: Ports): Stage {
  const control = controlClient(pageUrl(ports));
  const { server, close } = connectToEmulators(ports, PROJECT_ID);
  let offset = 0;
  async function moveClock(path: string, body: object) {
    await control(path, body);
    offset = await control<number>('clock');
  }
  return {
    server: { ...server, now: () => Date.now() + offset },
    projectId: PROJECT_ID,
    pictures: 'drawn',
    setClock: time => moveClock('clock', { time }),
    control: switches => control('switches', switches),
    observe: () => control('state'),
    reset: () => moveClock('reset', {}),
    close,
  };
}
