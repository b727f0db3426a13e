import { sortBy, sumBy } from 'es-toolkit';
import { carsCounted } from './counts';
import { cover, cutOut, joined, type Stretch } from './curve';
import { matchesWithin, type Progress } from './progress';
import type { Wish } from './wish';

// Everything here is a guess. A bad one costs reads, never a result.

/** The share of cars taken to match, and how many cars' evidence that is worth. */
const USUAL_SHARE = 0.7;
const PRIOR_CARS = 6;
/** Standard deviations of bad luck that a round allows for. */
const MARGIN = 1.25;
/** An empty query costs a read, so a gap with fewer cars is read through. */
const CARS_WORTH_A_QUERY = 0.6;
const MOST_QUERIES = 16;
/** Reads that a round may take beyond twice its guess. */
const SPARE_READS = 60;
const LEAST_KM = 0.05;
const HALVINGS = 8;

/** Guesses the cars in stretches: the counts, corrected by what has been read. */
function guesserFor({ census, read, seen }: Progress) {
  const positions = Object.values(seen);
  const counted = (stretches: Stretch[]) =>
    sumBy(stretches, stretch => carsCounted(census, stretch));
  const correction =
    (positions.length + PRIOR_CARS) / (counted(read) + PRIOR_CARS);
  const unread = (stretches: Stretch[]) =>
    correction * counted(cutOut(stretches, read));
  return {
    unread,
    all: (stretch: Stretch) =>
      unread([stretch]) +
      positions.filter(at => at >= stretch.start && at < stretch.end).length,
  };
}

/** About the least distance between two others at which something holds. */
function leastKm(near: number, far: number, holds: (km: number) => boolean) {
  for (let step = 0; step < HALVINGS && near < far; step++) {
    const middle = Math.sqrt(near * far);
    [near, far] = holds(middle) ? [near, middle] : [middle, far];
  }
  return far;
}

/** Joins stretches across the gaps that are cheaper to read than to skip. */
function bridged(stretches: Stretch[], carsIn: (gap: Stretch) => number) {
  const gaps = stretches.flatMap(({ end }, index) => {
    const next = stretches[index + 1];
    const gap = next && { start: end, end: next.start };
    return gap ? [{ ...gap, cars: carsIn(gap) }] : [];
  });
  const tooMany = stretches.length - MOST_QUERIES;
  const bridges = sortBy(gaps, ['cars']).filter(
    ({ cars }, rank) => cars < CARS_WORTH_A_QUERY || rank < tooMany,
  );
  return joined([...stretches, ...bridges]);
}

/** The circle to finish next, and stretches that hold all that is unread of it. */
export function planRound(
  { centre, radiusKm }: Wish,
  progress: Progress,
  wanted: number,
  readsLeft: number,
) {
  const { matches, read, seen, sureKm } = progress;
  const guess = guesserFor(progress);
  const share =
    (matches.length + USUAL_SHARE * PRIOR_CARS) /
    (Object.keys(seen).length + PRIOR_CARS);

  const km = leastKm(
    Math.max(sureKm, LEAST_KM),
    matches[wanted - 1]?.km ?? radiusKm,
    reach => {
      const cars = guess.unread(cover(centre, reach));
      const missing = wanted - matchesWithin(progress, reach).length;
      return (
        cars * share >= missing + MARGIN * Math.sqrt(missing) ||
        cars >= readsLeft / 2
      );
    },
  );

  const stretches = bridged(cutOut(cover(centre, km), read), guess.all).map(
    (stretch, _, { length }) => ({
      ...stretch,
      limit: 2 * guess.all(stretch) + SPARE_READS / length,
    }),
  );
  // Each query keeps one read; the rest shrink to fit what is left.
  const fit = Math.min(
    (readsLeft - stretches.length) / sumBy(stretches, ({ limit }) => limit),
    1,
  );
  return {
    km,
    stretches: stretches.map(stretch => ({
      ...stretch,
      limit: 1 + Math.floor(stretch.limit * fit),
    })),
  };
}
