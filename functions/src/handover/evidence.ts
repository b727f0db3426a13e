import {
  angles,
  type Booking,
  type Evidence,
  type InspectionKind,
} from '@domain/records/trips';
import { refuseIf } from '../core/action';
import type { Work } from '../core/run';
import { ownPhotos } from '../photos/ownership';

/** Accepts an inspection only with photos taken up for this trip and step. */
export async function evidenceFrom(
  work: Work,
  booking: Booking,
  kind: InspectionKind,
  inspectionId: string,
): Promise<Evidence> {
  const inspection = await work.need('inspections', inspectionId);
  const { photoUrls, odometerKm, fuelPct } = inspection;
  const belongs =
    inspection.bookingId === booking.id && inspection.kind === kind;
  refuseIf(!belongs && 'notAllowed');
  refuseIf(new Set(photoUrls).size < angles.length && 'photoNotYours');
  const photos = await ownPhotos(work, photoUrls, {
    ownerId: booking.renterId,
    purpose: kind,
    bookingId: booking.id,
  });
  return {
    inspectionId,
    at: work.now,
    photoUrls,
    libraryPhotoUrls: photos
      .filter(photo => photo.source === 'library')
      .map(photo => photo.id),
    odometerKm,
    fuelPct,
  };
}
