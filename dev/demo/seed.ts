import { groupBy, sortBy } from 'es-toolkit';
import { DAY } from '@domain/time';
import type { World } from '../world/world';
import { addCast, allNotices } from './cast';
import { demoAccounts, people } from './catalogue/people';
import { BETWEEN_ROUNDS, playHistory, ROUNDS } from './history';
import { passUntil } from './passUntil';
import { deskStories } from './stories/desk';
import { hostStories } from './stories/host';
import { playOutages } from './stories/outages';
import { earlierStories, renterStories } from './stories/renter';

const LEFT_UNREAD = 3;

async function switchNoticesOn(world: World) {
  const users = await world.all('users');
  await world.db.transact(async tx =>
    users.forEach(({ id }) =>
      tx.update('users', id, { noticeSettings: allNotices(true) }),
    ),
  );
}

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
export async function seedDemo(world: World, rounds = ROUNDS) {
  const now = Date.now();
  await world.setClock(now - (rounds + 1) * BETWEEN_ROUNDS);
  const cast = await addCast(world);
  async function play(stories: typeof renterStories, until: number) {
    for (const story of stories) {
      await story(world, cast, now);
    }
    await passUntil(world, until);
  }

  await playHistory(world, cast, now, rounds);
  await play(earlierStories, now - 5 * DAY);
  await switchNoticesOn(world);
  await play([...renterStories, ...hostStories, ...deskStories], now);
  await playOutages(world, cast, now);
  await world.setClock(Date.now());
  await Promise.all([tidyInboxes(world), tidyMailbox(world)]);
}
