import Joi from 'joi';
import { omit } from 'es-toolkit';
import {
  rulesIn,
  USUAL_DELIVERY_KM,
  type CheckedListing,
  type ListingForm,
  type ListingPhoto,
} from '../listing/form';
import type { ListingTerms } from '../records/cars';
import { typedMoneyField } from './fields';
import { listingFields, pairingCodeField } from './listing';

/** Reads what was typed, then holds it to the rule that the server applies. */
const readAs = <Typed>(rule: Joi.Schema, read: (typed: Typed) => unknown) =>
  Joi.any().custom((typed: Typed, helpers) => {
    const { value, error } = rule.validate(read(typed));
    const [problem] = error?.details ?? [];
    return problem ? helpers.error(problem.type, problem.context) : value;
  });

const money = (options?: { allowZero: boolean }) =>
  typedMoneyField<ListingForm>(form => form.currency, options);

/** A field that is out of sight must never stop a save. */
const unlessDelivered = (field: Joi.Schema, standby: number) =>
  field.when('deliveryEnabled', {
    is: false,
    then: Joi.any().failover(standby),
  });

const onlyFor = (method: ListingTerms['accessMethod'], field: Joi.Schema) =>
  Joi.when('accessMethod', {
    is: method,
    then: field,
    otherwise: Joi.any().custom(() => null),
  });

type Read = Omit<ListingTerms, 'photoUrls' | 'address' | 'lat' | 'lng'> &
  Omit<CheckedListing, 'terms'> & {
    photos: string[];
    place: NonNullable<ListingForm['place']>;
    isPaired: boolean;
  };

export const listingFormSchema = Joi.object({
  ...omit(listingFields, ['photoUrls', 'address', 'lat', 'lng']),
  photos: Joi.array().custom((photos: ListingPhoto[], helpers) => {
    if (photos.length === 0) {
      return helpers.error('listing.noPhotos');
    }
    return photos.every(photo => photo.isStored)
      ? photos.map(photo => photo.id)
      : helpers.error('listing.photosUnsent');
  }),
  place: Joi.object(),
  priceHour: money(),
  priceDay: money(),
  deliveryFee: unlessDelivered(money({ allowZero: true }), 0),
  deliveryRadiusKm: unlessDelivered(
    readAs(listingFields.deliveryRadiusKm.min(0.5), (typed: string) =>
      typed.replace(/\s*km\s*$/i, '').replace(/,(?=\d\d?\s*$)/, '.'),
    ),
    USUAL_DELIVERY_KM,
  ),
  houseRules: readAs(listingFields.houseRules, rulesIn),
  isPaired: Joi.boolean(),
  pairingCode: onlyFor(
    'connected',
    pairingCodeField.when('isPaired', { is: true, then: Joi.allow('') }),
  ),
  lockboxCode: onlyFor('lockbox', listingFields.lockboxCode),
  blocks: Joi.array(),
}).custom(
  ({ photos, place, pairingCode, blocks, ...rest }: Read): CheckedListing => ({
    terms: { ...omit(rest, ['isPaired']), ...place, photoUrls: photos },
    pairingCode: pairingCode || null,
    blocks,
  }),
);
