import type { DamageAngle } from '../records/claims';
import {
  angles,
  type Booking,
  type Evidence,
  type InspectionKind,
} from '../records/trips';

export const inspectionKinds: InspectionKind[] = ['checkin', 'checkout'];

export const evidenceOf = (booking: Booking, kind: InspectionKind) =>
  kind === 'checkin' ? booking.checkIn : booking.checkOut;

/** The one photo of an angle, or for `other` all the extra ones. */
export const photosAt = ({ photoUrls }: Evidence, angle: DamageAngle) =>
  photoUrls.filter((_, index) => (angles[index] ?? 'other') === angle);

/** How far the car went and how its fuel changed, counted from any correction. */
export function usageOf({ checkIn, correction, checkOut }: Booking) {
  const start = correction ?? checkIn;
  return (
    start &&
    checkOut && {
      odometerKm: checkOut.odometerKm - start.odometerKm,
      fuelPct: checkOut.fuelPct - start.fuelPct,
    }
  );
}
