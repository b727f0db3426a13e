import { pick } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import { quotePlan } from '@domain/booking/eligibility';
import type { Vehicle } from '@domain/records/cars';
import type { Payment } from '@domain/records/payments';
import type { User } from '@domain/records/people';
import type { Booking } from '@domain/records/trips';

/** A booking keeps the terms it was made on, whatever the host changes later. */
export const newBooking = (
  car: Vehicle,
  { id: renterId, licence }: User,
  plan: InputOf<'trip.book'>,
  payment: Payment,
  now: number,
): Booking => ({
  id: payment.id,
  vehicleId: car.id,
  renterId,
  hostId: car.hostId,
  status: car.instantBook ? 'confirmed' : 'requested',
  createdAt: now,
  consentAt: now,
  ...pick(plan, ['start', 'end', 'delivery']),
  ...quotePlan(car, plan),
  ...pick(car, ['timezone', 'currency', 'priceHour', 'priceDay']),
  car: {
    ...pick(car, [
      'make',
      'model',
      'year',
      'type',
      'fuel',
      'accessMethod',
      'lat',
      'lng',
    ]),
    photoUrl: car.photoUrls[0] ?? '',
  },
  payments: [payment],
  confirmedAt: car.instantBook ? now : null,
  stopped: null,
  pendingLicenceFrom:
    licence?.status === 'pending' ? licence.submittedAt : null,
  warnedCarLate: false,
  carBackAt: null,
  unlockFailures: 0,
  openedLate: false,
  checkIn: null,
  correction: null,
  doors: 'locked',
  unlockedAt: null,
  lockedOut: null,
  remindedFor: 0,
  lateHours: 0,
  lateHoursCarried: 0,
  overdueReported: false,
  completedAt: null,
  checkOut: null,
  awaitsHostReview: false,
  openClaimIds: [],
  holdingCaseIds: [],
});
