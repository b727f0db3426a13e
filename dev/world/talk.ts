import { randomUUID } from 'node:crypto';
import type { Booking } from '@domain/records/trips';
import { reviewRoles } from '@domain/reviews';
import { sideOf } from '@domain/threads';
import { followCreated } from '@server/entryPoints';
import { callerFor } from './people';
import type { Stage } from './stage';

type Author = { id: string };

// The app's writes carry a Timestamp in real time. These must sort among them,
// so they are Timestamps too, and never ahead of the real clock.
const stageTime = ({ server }: Stage) => Math.min(server.now(), Date.now());
const asTimestamp = (time: number) => new Date(time) as unknown as number;

/** Reads the thread and writes in it as the app does, then runs what follows. */
export async function message(
  stage: Stage,
  sender: Author,
  booking: Booking,
  text: string,
) {
  const { server } = stage;
  const id = randomUUID();
  const { last, unreadBy } = await server.db.need('threads', booking.id);
  if (last && unreadBy.includes(sender.id)) {
    await callerFor(stage, sender.id)('thread.read', {
      bookingId: booking.id,
      upTo: last.sentAt,
    });
  }
  const sentAt = Math.max(stageTime(stage), (last?.sentAt ?? 0) + 1);
  await server.db.transact(async tx =>
    tx.set('messages', {
      id,
      bookingId: booking.id,
      senderId: sender.id,
      text,
      sentAt: asTimestamp(sentAt),
    }),
  );
  await followCreated(server, 'messages', id);
  return server.db.need('messages', id);
}

/** Writes a review as its author's app does, and runs what follows from it. */
export async function review(
  stage: Stage,
  author: Author,
  booking: Booking,
  stars: number,
  comment = '',
) {
  const { server } = stage;
  const roles = reviewRoles(booking, sideOf(booking, author.id));
  await server.db.transact(async tx =>
    tx.set('reviews', {
      ...roles,
      stars,
      comment,
      visibility: 'sealed',
      createdAt: asTimestamp(stageTime(stage)),
    }),
  );
  await followCreated(server, 'reviews', roles.id);
  return server.db.need('reviews', roles.id);
}
