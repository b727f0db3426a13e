import type { Booking, StopReason } from '../records/trips';

const letDown: StopReason[] = [
  'byHost',
  'bySupport',
  'declined',
  'lapsed',
  'carNotBack',
  'carWontOpen',
];

/** The renter lost this car through no fault of theirs, and the times are not over. */
export const needsAnotherCar = ({ stopped, end }: Booking, now: number) =>
  stopped !== null && letDown.includes(stopped.reason) && now < end;
