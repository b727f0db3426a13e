import type { InputOf } from '@domain/api';
import type { Booking } from '@domain/records/trips';
import { drawCar } from '../art/car';
import { truckArt, type CarArt } from './cars';
import { callerFor } from './people';
import { addPicture } from './pictures';
import type { Stage } from './stage';

type ClaimOptions = Partial<InputOf<'claim.file'>> & { art?: CarArt };

/** The host claims $120 for a scratch, unless the options say otherwise. */
export async function addClaim(
  stage: Stage,
  { id: bookingId, hostId, renterId }: Booking,
  { art = truckArt, type = 'damage', ...fields }: ClaimOptions = {},
) {
  const photoUrl = await addPicture(
    stage,
    drawCar({ ...art, angle: 'left' }),
    { ownerId: hostId, purpose: 'claim', bookingId },
    [renterId, hostId],
  );
  const call = callerFor(stage, hostId);
  const isDamage = type === 'damage';
  const { claimId } = await call('claim.file', {
    bookingId,
    type,
    angle: isDamage ? 'left' : null,
    amount: 12_000,
    note: isDamage
      ? 'A new scratch along the driver’s door.'
      : 'It came back with less fuel than it left with.',
    photoUrls: [photoUrl],
    ...fields,
  });
  return stage.server.db.need('claims', claimId);
}
