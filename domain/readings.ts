import type { Readings } from './records/cars';
import type { InspectionKind } from './records/trips';

export const KM_PER_MILE = 1.609344;

export const odometerUnits = ['mi', 'km'] as const;
export type OdometerUnit = (typeof odometerUnits)[number];

/** Readings as they stand in a form. */
export type TypedReadings = {
  odometer: string;
  unit: OdometerUnit;
  level: string;
};

const kmIn = { km: 1, mi: KM_PER_MILE };

export const fromKm = (km: number, unit: OdometerUnit) =>
  Math.round(km / kmIn[unit]);

export const toTyped = (
  known: Readings | null,
  unit: OdometerUnit,
): TypedReadings => ({
  odometer: known ? String(fromKm(known.odometerKm, unit)) : '',
  unit,
  level: known ? String(known.fuelPct) : '',
});

// No odometer shows three decimals, so three digits after a mark are thousands.
const ODOMETER =
  /^(\d+|\d{1,3}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:[.,]\d?)? ?(kms?|mi|miles?)?$/;

/**
 * Kilometres from an odometer as people type it: `42 000`, `26,098.4 mi`. The
 * known reading comes back exactly, though it was shown in rounded miles.
 */
export function parseOdometer(
  text: string,
  chosen: OdometerUnit,
  knownKm?: number,
) {
  const tidy = text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  const [, whole, , named = chosen] = ODOMETER.exec(tidy) ?? [];
  if (!whole) {
    return null;
  }
  const unit = named.startsWith('k') ? 'km' : 'mi';
  const value = Number(whole.replace(/\D/g, ''));
  return knownKm !== undefined && value === fromKm(knownKm, unit)
    ? knownKm
    : Math.round(value * kmIn[unit]);
}

/** A percentage from `80` or `80 %`. */
export function parseLevel(text: string) {
  const level = Number(
    /^(\d{1,3})\s*%?$/.exec(text.normalize('NFKC').trim())?.[1],
  );
  return level <= 100 ? level : null;
}

/** Why an odometer is worth a question. The renter's answer always stands. */
export function odometerDoubt(kind: InspectionKind, km: number, knownKm = -1) {
  if (km < knownKm) {
    return 'fell';
  }
  return kind === 'checkout' && km === knownKm ? 'still' : null;
}
