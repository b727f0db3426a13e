import { sumBy, uniqBy } from 'es-toolkit';
import type { Query } from '../queries/query';
import { carsInRange, carsOfTypeInRange } from '../queries/search';
import type { Collection, Records } from '../records';
import type { Vehicle } from '../records/cars';
import { censusOf, countsAround } from './counts';
import { geohashAt, joined, positionOf, type Stretch } from './curve';
import { planRound } from './planRound';
import { sureMatches, type Progress } from './progress';
import { matchesAmong, nearestFirst, type Wish } from './wish';

export const PAGE_SIZE = 20;
export const MOST_READS = 300;
/** A round needs a read for each of its queries, and some to be of use. */
const LEAST_READS_FOR_A_ROUND = 30;

export type RunQuery = <C extends Collection>(
  query: Query<C>,
) => Promise<Records[C][]>;

type Answer = Stretch & { cars: Vehicle[]; cutShortAt: Vehicle | undefined };

function withAnswers(progress: Progress, answers: Answer[]): Progress {
  const seen = { ...progress.seen };
  const lastIdAt = { ...progress.lastIdAt };
  const read = [...progress.read];
  for (const { start, end, cars, cutShortAt } of answers) {
    cars.forEach(car => (seen[car.id] = positionOf(car.geohash)));
    const reached = cutShortAt ? positionOf(cutShortAt.geohash) : end;
    read.push({ start, end: reached });
    if (cutShortAt) {
      lastIdAt[reached] = cutShortAt.id;
    }
  }
  return { ...progress, seen, lastIdAt, read: joined(read) };
}

async function begin(run: RunQuery, { centre, radiusKm, type }: Wish) {
  const regions = await run(countsAround(centre, radiusKm, type));
  const progress: Progress = {
    census: censusOf(regions),
    read: [],
    lastIdAt: {},
    seen: {},
    matches: [],
    sureKm: -1,
    currency: null,
  };
  return { progress, reads: Math.max(regions.length, 1) };
}

type Options = { after?: Progress | null; count?: number };

/**
 * Reads outwards in rounds until `count` more matches are sure to be the next
 * nearest, the radius is covered, or the reads are spent. To go on, pass the
 * result back as `after`.
 */
export async function findCars(
  run: RunQuery,
  wish: Wish,
  now: number,
  { after, count = PAGE_SIZE }: Options = {},
) {
  let { progress, reads } = after
    ? { progress: after, reads: 0 }
    : await begin(run, wish);
  const wanted = sureMatches(progress).length + count;

  async function ask({ start, end, limit }: Stretch & { limit: number }) {
    const range = {
      first: geohashAt(start),
      last: geohashAt(end - 1),
      afterId: progress.lastIdAt[start],
    };
    const cars = await run(
      wish.type
        ? carsOfTypeInRange(wish.type, range, limit)
        : carsInRange(range, limit),
    );
    return { start, end, cars, cutShortAt: cars[limit - 1] };
  }

  while (
    sureMatches(progress).length < wanted &&
    progress.sureKm < wish.radiusKm &&
    MOST_READS - reads >= LEAST_READS_FOR_A_ROUND
  ) {
    const round = planRound(wish, progress, wanted, MOST_READS - reads);
    const answers = await Promise.all(round.stretches.map(ask));
    reads += sumBy(answers, ({ cars }) => Math.max(cars.length, 1));
    const cars = answers.flatMap(answer => answer.cars);
    const matches = [...progress.matches, ...matchesAmong(cars, wish, now)];
    progress = {
      ...withAnswers(progress, answers),
      matches: uniqBy(matches, ({ car }) => car.id).sort(nearestFirst),
      sureKm: answers.some(answer => answer.cutShortAt)
        ? progress.sureKm
        : round.km,
      currency: (matches[0]?.car ?? cars[0] ?? progress).currency,
    };
  }
  return progress;
}
