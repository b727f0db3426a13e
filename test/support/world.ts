import { randomUUID } from 'node:crypto';
import { localStage } from '@dev/world/localStage';
import { createWorld } from '@dev/world/world';
import { testPorts } from '../ports';

/** A project of its own on the emulators, emptied after each test. */
export function testWorld() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const world = createWorld(
    localStage(testPorts(), projectId, { clock: 'stopped', pictures: 'blank' }),
  );
  afterEach(() => world.reset());
  afterAll(() => world.close());
  return world;
}

/** The code that a call is refused with, or `accepted`. */
export const outcomeOf = call =>
  call.then(
    () => 'accepted',
    error => error.refusal?.code ?? Promise.reject(error),
  );

/** The kinds of notice in a person's inbox. */
export const noticesOf = async (world, person) =>
  (await world.all('notices'))
    .filter(notice => notice.userId === person.id)
    .map(notice => notice.kind);
