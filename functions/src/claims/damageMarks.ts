import { randomUUID } from 'node:crypto';
import Joi from 'joi';
import type { DamageCalls } from '@domain/api/claims';
import { partyOf } from '@domain/booking/moves';
import { isRepaired, UNREPAIRED } from '@domain/claims/damage';
import { limits } from '@domain/limits';
import { damageKnownAt } from '@domain/queries/claims';
import type { DamageMark } from '@domain/records/claims';
import { Refused } from '@domain/refusal';
import { markFields } from '@domain/schemas/claims';
import { idField } from '@domain/schemas/fields';
import { refuseIf, type Actions, type UserCall } from '../core/action';
import type { Work } from '../core/run';
import { copyPhoto, photoSizes, readPhoto } from '../photos/photoStore';

export async function addDamageMark(
  work: Work,
  mark: Omit<DamageMark, 'id' | 'from' | 'until'>,
) {
  const id = randomUUID();
  work.set('damageMarks', {
    ...mark,
    id,
    photoUrl:
      mark.photoUrl && (await copyPhoto(work, mark.photoUrl, mark.hostId)),
    from: work.now,
    until: UNREPAIRED,
  });
  return id;
}

async function isPhotoOfCar(work: Work, photoUrl: string, vehicleId: string) {
  const { bookingId } = (await work.get('photos', photoUrl)) ?? {};
  const booking = bookingId ? await work.get('bookings', bookingId) : null;
  return booking?.vehicleId === vehicleId;
}

/** A renter learns only what their own trip begins with. */
async function damageOfTrip({ db, user, now }: UserCall, bookingId: string) {
  const booking = await db.need('bookings', bookingId);
  const isSupport = user.isSupport && !user.suspended;
  refuseIf(!partyOf(booking, user.id) && !isSupport && 'notAllowed');
  const time = booking.status === 'confirmed' ? now() : booking.checkIn?.at;
  return time ? db.list(damageKnownAt(booking.vehicleId, time)) : [];
}

export const damageActions: Actions<keyof DamageCalls> = {
  'damage.mark': {
    access: 'member',
    input: { vehicleId: idField, ...markFields },
    run: (call, mark) =>
      call.once(async work => {
        const { vehicleId, photoUrl } = mark;
        const { hostId } = await work.need('vehicles', vehicleId);
        refuseIf(hostId !== call.user.id && 'notAllowed');
        if (photoUrl && !(await isPhotoOfCar(work, photoUrl, vehicleId))) {
          throw new Refused('photoNotYours');
        }
        const known = await work.list(damageKnownAt(vehicleId, work.now));
        const most = limits.damageMarks;
        refuseIf(
          known.length >= most && { code: 'tooManyMarks', facts: { most } },
        );
        return { markId: await addDamageMark(work, { ...mark, hostId }) };
      }),
  },
  'damage.repair': {
    access: 'member',
    input: { markId: idField },
    run: (call, { markId }) =>
      call.once(async work => {
        const mark = await work.need('damageMarks', markId);
        refuseIf(mark.hostId !== call.user.id && 'notAllowed');
        if (!isRepaired(mark)) {
          work.update('damageMarks', markId, { until: work.now });
        }
      }),
  },
  'damage.ofTrip': {
    access: 'account',
    input: { bookingId: idField },
    run: (call, { bookingId }) => damageOfTrip(call, bookingId),
  },
  'damage.photo': {
    access: 'account',
    input: {
      bookingId: idField,
      markId: idField,
      size: Joi.valid(...photoSizes),
    },
    async run(call, { bookingId, markId, size }) {
      const marks = await damageOfTrip(call, bookingId);
      const photoUrl = marks.find(mark => mark.id === markId)?.photoUrl;
      const jpegBase64 = photoUrl && (await readPhoto(call.db, photoUrl, size));
      if (!jpegBase64) {
        throw new Refused('notFound');
      }
      return { jpegBase64 };
    },
  },
};
