import { randomUUID } from 'node:crypto';
import type { Booking } from '@domain/records/trips';
import { reviewRoles } from '@domain/reviews';
import { sideOf } from '@domain/threads';
import { emptyOutbox } from '@server/core/jobs';
import { startRun, type Work } from '@server/core/run';
import { takeInMessage } from '@server/messages/threads';
import { jobHandlers } from '@server/registry';
import { publishIfDue } from '@server/reviews/publish';
import { callerFor } from './people';
import type { Stage } from './stage';

type Author = { id: string };

// The app's writes carry a Timestamp in real time. These must sort among them,
// so they are Timestamps too, and never ahead of the real clock.
const stageTime = ({ server }: Stage) => Math.min(server.now(), Date.now());
const asTimestamp = (time: number) => new Date(time) as unknown as number;

// A document and its trigger's work are stored together. Apart, they would race
// the emulator's own trigger, and each deadlock there lasts two seconds.
async function together(
  { server }: Stage,
  body: (work: Work) => Promise<unknown>,
) {
  const run = startRun(server);
  await run.transact(body);
  await emptyOutbox(run, jobHandlers);
}

/** Reads the thread and writes in it as the app does, with all that follows. */
export async function message(
  stage: Stage,
  sender: Author,
  { id: bookingId }: Booking,
  text: string,
) {
  const { last, unreadBy } = await stage.server.db.need('threads', bookingId);
  if (last && unreadBy.includes(sender.id)) {
    await callerFor(stage, sender.id)('thread.read', {
      bookingId,
      upTo: last.sentAt,
    });
  }
  const sentAt = Math.max(stageTime(stage), (last?.sentAt ?? 0) + 1);
  const sent = {
    id: randomUUID(),
    bookingId,
    senderId: sender.id,
    text,
    sentAt,
  };
  await together(stage, work => {
    work.set('messages', { ...sent, sentAt: asTimestamp(sentAt) });
    return takeInMessage(work, sent);
  });
  return sent;
}

/** Writes a review as its author's app does, with all that follows. */
export async function review(
  stage: Stage,
  author: Author,
  booking: Booking,
  stars: number,
  comment = '',
) {
  const roles = reviewRoles(booking, sideOf(booking, author.id));
  await together(stage, async work => {
    work.set('reviews', {
      ...roles,
      stars,
      comment,
      visibility: 'sealed',
      createdAt: asTimestamp(stageTime(stage)),
    });
    await publishIfDue(work, await work.need('bookings', booking.id));
  });
  return stage.server.db.need('reviews', roles.id);
}
