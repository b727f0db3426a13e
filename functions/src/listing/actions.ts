import type { ListingCalls } from '@domain/api/listing';
import { idField, lineField } from '@domain/schemas/fields';
import type { Actions } from '../core/action';
import { publishListing } from './publish';

export const listingActions: Actions<keyof ListingCalls> = {
  'listing.publish': {
    access: 'member',
    input: { vehicleId: idField, pairingCode: lineField.allow(null) },
    run: publishListing,
  },
};
