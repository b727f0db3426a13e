import { isFree } from '../availability';
import {
  deliveryRefusal,
  quotePlan,
  timesRefusal,
} from '../booking/eligibility';
import { distanceKm, type Point } from '../geo';
import type { Vehicle, VehicleType } from '../records/cars';
import type { Span } from '../time';

/** Each is off while it is null or false. */
export type Filters = {
  /** Nothing is converted, so it binds only cars priced in its currency. */
  mostTotal: { amount: number; currency: string } | null;
  leastSeats: number | null;
  fuel: Vehicle['fuel'] | null;
  transmission: Vehicle['transmission'] | null;
  instantBook: boolean;
  delivered: boolean;
  phoneUnlock: boolean;
};

export const noFilters: Filters = {
  mostTotal: null,
  leastSeats: null,
  fuel: null,
  transmission: null,
  instantBook: false,
  delivered: false,
  phoneUnlock: false,
};

export const countFilters = (filters: Filters) =>
  Object.values(filters).filter(Boolean).length;

export const USUAL_RADIUS_KM = 25;
export const WIDEST_RADIUS_KM = 400;

export const widerRadius = (km: number) =>
  [USUAL_RADIUS_KM, 50, 100, 200, WIDEST_RADIUS_KM].find(step => step > km);

/** What a renter is looking for. */
export type Wish = {
  centre: Point;
  radiusKm: number;
  times: Span;
  type: VehicleType | null;
  filters: Filters;
  blockedIds: string[];
};

/** A car that answers a wish, with its distance and the price of the trip. */
export type Match = { car: Vehicle; km: number; total: number };

const passes = ({ car, total }: Match, filters: Filters) =>
  (filters.mostTotal?.currency !== car.currency ||
    total <= filters.mostTotal.amount) &&
  car.seats >= (filters.leastSeats ?? 0) &&
  car.fuel === (filters.fuel ?? car.fuel) &&
  car.transmission === (filters.transmission ?? car.transmission) &&
  (car.instantBook || !filters.instantBook) &&
  (car.accessMethod === 'connected' || !filters.phoneUnlock);

export const nearestFirst = (a: Match, b: Match) =>
  a.km - b.km || (a.car.id < b.car.id ? -1 : 1);

/** Those of the cars that could be booked as wished, nearest first. */
export function matchesAmong(cars: Vehicle[], wish: Wish, now: number) {
  const { centre, times, filters } = wish;
  const plan = { ...times, delivery: filters.delivered ? centre : null };
  return cars
    .filter(
      car =>
        car.status === 'active' &&
        car.type === (wish.type ?? car.type) &&
        !wish.blockedIds.includes(car.hostId) &&
        !timesRefusal(times, now, car.minHours) &&
        !deliveryRefusal(car, plan, now) &&
        isFree(car, times, now),
    )
    .map(car => ({
      car,
      km: distanceKm(centre, car),
      total: quotePlan(car, plan).total,
    }))
    .filter(match => match.km <= wish.radiusKm && passes(match, filters))
    .sort(nearestFirst);
}
