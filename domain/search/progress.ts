import type { Census } from './counts';
import type { Stretch } from './curve';
import type { Match } from './wish';

/** All that a search has learnt, as plain data from which it can go on. */
export type Progress = {
  census: Census;
  /** The stretches that have been read to their end. */
  read: Stretch[];
  /** Where a query was cut short: the last car read on that position. */
  lastIdAt: Record<number, string>;
  /** The position of every car read, matching or not, by its id. */
  seen: Record<string, number>;
  /** Nearest first. Beyond `sureKm`, nearer cars may yet turn up. */
  matches: Match[];
  /** Every car within this distance has been read; negative at first. */
  sureKm: number;
  /** What cars are priced in here, once any has been read. */
  currency: string | null;
};

export const matchesWithin = ({ matches }: Progress, km: number) =>
  matches.filter(match => match.km <= km);

/** The matches whose place in the order is final. */
export const sureMatches = (progress: Progress) =>
  matchesWithin(progress, progress.sureKm);
