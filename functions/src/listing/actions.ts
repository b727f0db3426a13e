import Joi from 'joi';
import type { ListingCalls } from '@domain/api/listing';
import { carName } from '@domain/format';
import { limits } from '@domain/limits';
import { idField } from '@domain/schemas/fields';
import {
  blockPlanSchema,
  pairingCodeField,
  routineFields,
} from '@domain/schemas/listing';
import { refuseIf, type Actions } from '../core/action';
import { addBlocks, changeBlock } from './blocks';
import { ownCar, ownCars } from './ownCar';
import { publishListing } from './publish';
import { retireCar } from './retire';
import { saveVehicle } from './saveVehicle';

const carIds = Joi.array().items(idField).unique().max(limits.carsPerHost);

export const listingActions: Actions<keyof ListingCalls> = {
  'listing.publish': {
    access: 'member',
    input: {
      vehicleId: idField,
      pairingCode: pairingCodeField.allow(null),
      blocks: Joi.array()
        .items(blockPlanSchema.optional())
        .max(limits.blocksPerCar)
        .optional(),
    },
    run: publishListing,
  },

  'listing.setStatus': {
    access: 'member',
    input: { vehicleIds: carIds, status: Joi.valid('active', 'paused') },
    run: ({ once, user }, { vehicleIds, status }) =>
      once(async work => {
        const cars = await ownCars(work, user.id, vehicleIds);
        for (const car of cars.filter(each => each.status !== status)) {
          const facts = { car: carName(car) };
          refuseIf(car.hidden && { code: 'carHidden', facts });
          await saveVehicle(work, { ...car, status });
        }
      }),
  },

  'listing.setRoutine': {
    access: 'member',
    input: { vehicleId: idField, ...routineFields },
    run: ({ once, user }, { vehicleId, ...routine }) =>
      once(async work => {
        await ownCar(work, user.id, vehicleId);
        work.update('vehicles', vehicleId, routine);
      }),
  },

  'listing.delete': {
    access: 'member',
    input: { vehicleId: idField },
    run: ({ once, user }, { vehicleId }) =>
      once(async work => {
        const car = await ownCar(work, user.id, vehicleId);
        refuseIf(car.booked.length > 0 && 'carHasTrips');
        await retireCar(work, car);
      }),
  },

  'listing.block': {
    access: 'member',
    input: { vehicleIds: carIds, plan: blockPlanSchema },
    run: ({ once, user }, { vehicleIds, plan }) =>
      once(async work => {
        const cars = await ownCars(work, user.id, vehicleIds);
        await Promise.all(cars.map(car => addBlocks(work, car, [plan])));
      }),
  },

  'listing.moveBlock': {
    access: 'member',
    input: { blockId: idField, plan: blockPlanSchema },
    run: ({ once, user }, { blockId, plan }) =>
      once(work => changeBlock(work, user.id, blockId, plan)),
  },

  'listing.removeBlock': {
    access: 'member',
    input: { blockId: idField },
    run: ({ once, user }, { blockId }) =>
      once(work => changeBlock(work, user.id, blockId, null)),
  },
};
