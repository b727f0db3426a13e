import { groupBy, sortBy } from 'es-toolkit';
import { DAY } from '@domain/time';
import type { World } from '../world/world';
import { addCast } from './cast';
import { demoAccounts, people } from './catalogue/people';
import { HISTORY, playHistory } from './history';
import { passUntil } from './passUntil';
import { deskStories } from './stories/desk';
import { hostStories } from './stories/host';
import { playOutages } from './stories/outages';
import { renterStories } from './stories/renter';

const LEFT_UNREAD = 3;

async function tidyInboxes(world: World) {
  const notices = sortBy(await world.all('notices'), ['createdAt']);
  const inboxes = Object.values(groupBy(notices, notice => notice.userId));
  const fresh = inboxes
    .flatMap(inbox => inbox.slice(-LEFT_UNREAD))
    .filter(notice => notice.createdAt > world.now() - DAY);
  await world.db.transact(async tx =>
    notices
      .filter(notice => !fresh.includes(notice))
      .forEach(({ id }) => tx.update('notices', id, { read: true })),
  );
}

async function tidyMailbox(world: World) {
  const { mailbox } = await world.observe();
  const addresses = Object.values(demoAccounts).map(id => people[id].email);
  const theirs = mailbox.splice(0).filter(({ to }) => addresses.includes(to));
  mailbox.push(...sortBy(theirs, ['at']).slice(-LEFT_UNREAD));
}

/** Plays months of a small marketplace through the real actions, up to the present. */
export async function seedDemo(world: World) {
  const now = Date.now();
  await world.setClock(now - HISTORY - 14 * DAY);
  const cast = await addCast(world);
  await playHistory(world, cast, now);
  for (const story of [...renterStories, ...hostStories, ...deskStories]) {
    await story(world, cast, now);
  }
  await passUntil(world, now);
  await playOutages(world, cast, now);
  await world.setClock(Date.now());
  await Promise.all([tidyInboxes(world), tidyMailbox(world)]);
}
