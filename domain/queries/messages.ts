import { unreadNotices } from './core';
import { query } from './query';

export const publicReviewsOfTrip = (bookingId: string) =>
  query('reviews', {
    where: [
      ['bookingId', '==', bookingId],
      ['visibility', '==', 'public'],
    ],
    limit: 2,
  });

export const threadsOf = (userId: string, limit: number) =>
  query('threads', {
    where: [['partyIds', 'array-contains', userId]],
    orderBy: [['activeAt', 'desc']],
    limit,
  });

/** Enough for the tab's badge, however long the history is. */
export const unreadThreads = (userId: string) =>
  query('threads', {
    where: [['unreadBy', 'array-contains', userId]],
    limit: 10,
  });

export const latestMessages = (bookingId: string, limit: number) =>
  query('messages', {
    where: [['bookingId', '==', bookingId]],
    orderBy: [['sentAt', 'desc']],
    limit,
  });

export const latestNotices = (userId: string, limit: number) =>
  query('notices', {
    where: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
    limit,
  });

export const pageOfUnreadNotices = (userId: string) => ({
  ...unreadNotices(userId),
  limit: 400,
});
