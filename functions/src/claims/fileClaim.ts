import type { InputOf } from '@domain/api';
import { claimIdOf, newClaim, typesLeftToFile } from '@domain/claims/claim';
import { answerDeadline } from '@domain/claims/table';
import { refuseIf } from '../core/action';
import type { Work } from '../core/run';
import { ownPhotos } from '../photos/ownership';
import { applyUserMove } from '../trips/applyMove';
import { saveBooking } from '../trips/saveBooking';
import { announceClaim, storeClaim } from './storeClaim';

export async function fileClaim(
  work: Work,
  userId: string,
  input: InputOf<'claim.file'>,
) {
  const { bookingId, type, photoUrls, note } = input;
  await applyUserMove(work, bookingId, 'dispute', userId, undefined);
  const earlier = await work.get('claims', claimIdOf(bookingId, type));
  refuseIf(!typesLeftToFile([earlier]).includes(type) && 'claimExists');
  await ownPhotos(work, photoUrls, {
    ownerId: userId,
    purpose: 'claim',
    bookingId,
  });

  const createdAt = work.now;
  const claim = newClaim(await work.need('bookings', bookingId), {
    ...input,
    stage: 'awaitingRenter',
    createdAt,
    dueAt: answerDeadline({ createdAt }),
    // The references of a withdrawn claim's tries are never used again.
    tries: earlier?.tries ?? 0,
  });
  await announceClaim(
    work,
    claim,
    { by: 'host', event: 'claimFiled', tell: { renter: 'claimFiled' } },
    note,
  );
  await saveBooking(work, await storeClaim(work, claim));
  return { claimId: claim.id };
}
