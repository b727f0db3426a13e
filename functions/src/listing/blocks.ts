import { randomUUID } from 'node:crypto';
import { partition, sortBy } from 'es-toolkit';
import { carName } from '@domain/format';
import { limits } from '@domain/limits';
import {
  blockPlanRefusal,
  spanOfPlan,
  type BlockPlan,
} from '@domain/listing/blockPlan';
import { blocksOfCar } from '@domain/queries/listing';
import type { Block, Vehicle } from '@domain/records/cars';
import { Refused } from '@domain/refusal';
import { overlaps } from '@domain/time';
import { refuseIf } from '../core/action';
import type { Work } from '../core/run';
import { ownCar } from './ownCar';

/** A car's trips and its host's blocks. Blocks that have ended are deleted. */
async function openCalendar(work: Work, car: Vehicle) {
  const all = await work.list(blocksOfCar(car.hostId, car.id));
  const [trips, byHost] = partition(all, each => each.reason === 'booking');
  const [blocks, ended] = partition(byHost, each => each.end > work.now);
  ended.forEach(({ id }) => work.delete('blocks', id));
  return { trips, blocks };
}

/** The plan's span for this car, unless it is faulty or covers a trip. */
async function allowedSpan(
  work: Work,
  car: Vehicle,
  trips: Block[],
  plan: BlockPlan,
) {
  const zone = car.timezone;
  refuseIf(blockPlanRefusal(plan, zone, work.now));
  const span = spanOfPlan(plan, zone);
  const trip = trips.find(each => overlaps(each, span));
  if (trip) {
    const { renterId } = await work.need('bookings', trip.id);
    const renter = await work.need('profiles', renterId);
    throw new Refused('blockOverTrip', {
      bookingId: trip.id,
      car: carName(car),
      name: renter.displayName,
      time: trip.start,
      zone,
    });
  }
  return span;
}

const copyToVehicle = (work: Work, car: Vehicle, blocks: Block[]) =>
  work.update('vehicles', car.id, {
    blocked: sortBy(blocks, ['start']).map(({ start, end }) => ({
      start,
      end,
    })),
  });

export async function addBlocks(work: Work, car: Vehicle, plans: BlockPlan[]) {
  const { trips, blocks } = await openCalendar(work, car);
  for (const plan of plans) {
    const { start, end } = await allowedSpan(work, car, trips, plan);
    if (!blocks.some(each => each.start === start && each.end === end)) {
      const block: Block = {
        id: randomUUID(),
        vehicleId: car.id,
        hostId: car.hostId,
        start,
        end,
        reason: 'host',
        editable: true,
      };
      work.set('blocks', block);
      blocks.push(block);
    }
  }
  const facts = { most: limits.blocksPerCar, car: carName(car) };
  refuseIf(blocks.length > facts.most && { code: 'tooManyBlocks', facts });
  copyToVehicle(work, car, blocks);
}

/** Moves one of a host's own blocks, or with no plan removes it. */
export async function changeBlock(
  work: Work,
  hostId: string,
  blockId: string,
  plan: BlockPlan | null,
) {
  const block = await work.need('blocks', blockId);
  const car = await ownCar(work, hostId, block.vehicleId);
  refuseIf(!block.editable && 'blockFixed');
  const { trips, blocks } = await openCalendar(work, car);
  const others = blocks.filter(({ id }) => id !== blockId);
  if (plan) {
    const moved = { ...block, ...(await allowedSpan(work, car, trips, plan)) };
    work.set('blocks', moved);
    copyToVehicle(work, car, [...others, moved]);
  } else {
    work.delete('blocks', blockId);
    copyToVehicle(work, car, others);
  }
}
