import Joi from 'joi';
import type { InputOf } from '@domain/api';
import { partyOf } from '@domain/booking/moves';
import { limits } from '@domain/limits';
import { photoPurposes, tripPurposes } from '@domain/records/photos';
import { idField } from '@domain/schemas/fields';
import { refuseIf, type Actions, type UserCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import { watchTripPhoto } from './forgetPhoto';
import { storePhoto } from './photoStore';
import { resizePhoto } from './resize';

async function viewersOf(
  { db, user }: UserCall,
  { purpose, bookingId }: InputOf<'photo.upload'>,
) {
  if (bookingId === null) {
    return [user.id];
  }
  const booking = await db.need('bookings', bookingId);
  const party = partyOf(booking, user.id);
  refuseIf(!(purpose === 'claim' ? party : party === 'renter') && 'notAllowed');
  return [booking.renterId, booking.hostId];
}

export const photoActions: Actions<'photo.upload'> = {
  'photo.upload': {
    access: 'account',
    input: {
      purpose: Joi.valid(...photoPurposes),
      bookingId: Joi.when('purpose', {
        is: Joi.valid(...tripPurposes),
        then: idField,
        otherwise: Joi.valid(null),
      }),
      source: Joi.valid('camera', 'library'),
      base64: Joi.string(),
    },
    async run(call, input) {
      const { base64, ...origin } = input;
      const ownerId = call.user.id;
      refuseIf(
        Buffer.byteLength(base64, 'base64') > limits.photoBytes &&
          'photoTooLarge',
      );
      const viewerIds = await viewersOf(call, input);
      await call.transact(work => spendRate(work, 'upload', ownerId));
      const files = await resizePhoto(Buffer.from(base64, 'base64'));
      return call.once(async work => {
        const photo = { ...origin, id: call.key, ownerId, createdAt: work.now };
        storePhoto(work, photo, viewerIds, files);
        // Not a listing's: its draft may wait on the phone for any time.
        if (photo.bookingId) {
          watchTripPhoto(work, photo.id);
        }
        return { photoUrl: photo.id };
      });
    },
  },
};
