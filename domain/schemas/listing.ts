import Joi from 'joi';
import { limits } from '../limits';
import type { BlockPlan } from '../listing/blockPlan';
import { isCurrency } from '../money';
import {
  accessMethods,
  fuels,
  transmissions,
  vehicleTypes,
  type ListingTerms,
} from '../records/cars';
import { addDays } from '../zones';
import {
  amountField,
  idField,
  inoffensive,
  sharedLineField,
  sharedNoteField,
  pointFields,
  wordsField,
} from './fields';

export const MOST_SEATS = 15;
export const MOST_WEEKLY_USES = 8;

const name = wordsField.max(limits.name);
const whole = (least: number, most: number) =>
  Joi.number().integer().min(least).max(most);
const quarterOfDay = whole(0, 24 * 60 - 15).multiple(15);
const price = amountField.max(limits.price);

const calendarDay = Joi.string()
  .pattern(/^2\d{3}-\d\d-\d\d$/)
  // 30 February would roll over into March.
  .custom((day: string, helpers) =>
    addDays(day, 0) === day ? day : helpers.error('any.invalid'),
  );

export const blockPlanSchema = Joi.object<BlockPlan>({
  first: calendarDay,
  last: calendarDay,
  hours: Joi.object({ from: quarterOfDay, to: quarterOfDay }).allow(null),
});

/** Devices show their code in groups, and people type it so. */
export const pairingCodeField = name.replace(/[\s-]/g, '');

export const routineFields = {
  weeklyUse: Joi.array()
    .items(
      Joi.object({
        weekdays: Joi.array().items(whole(0, 6)).unique().min(1),
        from: quarterOfDay,
        to: quarterOfDay,
      }).optional(),
    )
    .max(MOST_WEEKLY_USES),
  turnaroundMinutes: whole(0, 24 * 60).multiple(15),
};

export const listingFields = {
  make: inoffensive(name),
  model: inoffensive(name),
  year: whole(1900, 2100),
  type: Joi.valid(...vehicleTypes),
  // Joi's own `uppercase` would dot the I on a Turkish phone.
  plate: sharedLineField.max(15).custom((plate: string) => plate.toUpperCase()),
  seats: whole(1, MOST_SEATS),
  fuel: Joi.valid(...fuels),
  transmission: Joi.valid(...transmissions),
  description: sharedNoteField.allow(''),
  houseRules: Joi.array()
    .items(sharedLineField.optional())
    .max(limits.houseRules),
  photoUrls: Joi.array()
    .items(idField.optional())
    .unique()
    .min(1)
    .max(limits.listingPhotos),
  address: sharedLineField,
  ...pointFields,
  currency: Joi.string().custom((code: string, helpers) =>
    isCurrency(code) ? code : helpers.error('any.only'),
  ),
  priceHour: price.min(1),
  priceDay: price.min(1),
  minHours: whole(1, 720),
  instantBook: Joi.boolean(),
  deliveryEnabled: Joi.boolean(),
  deliveryRadiusKm: Joi.number().min(0).max(200),
  deliveryFee: price,
  accessMethod: Joi.valid(...accessMethods),
  lockboxCode: sharedLineField
    .max(20)
    .when('accessMethod', { is: 'connected', then: Joi.allow(null) }),
  ...routineFields,
};

export const listingSchema = Joi.object<ListingTerms>(listingFields);
