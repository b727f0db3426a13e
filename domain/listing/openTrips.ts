import type { Vehicle } from '../records/cars';

/** How many of a car's trips are requested, confirmed, under way or overdue. */
export const countOpenTrips = ({ booked, dueBack }: Vehicle, now: number) =>
  booked.filter(({ end }) => end > now).length +
  Number(dueBack !== null && dueBack <= now);
