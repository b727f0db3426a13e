import zoneAt from '@photostructure/tz-lookup';
import { useNavigation } from '@react-navigation/native';
import { spanOfPlan } from '@domain/listing/blockPlan';
import type { CheckedListing } from '@domain/listing/form';
import { publicCar } from '@domain/listing/publicCar';
import type { ListingTerms, Vehicle } from '@domain/records/cars';
import { pick } from 'es-toolkit';
import { MINUTE } from '@domain/time';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { writeListing } from '@/services/listings.service';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';

/** Publishes a checked listing, or shows it as renters would see it. */
export function usePublish(id: string, published: Vehicle | null) {
  const { id: hostId, draftId } = useMe();
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow(MINUTE);

  // A published car's routine is saved as it changes, outside the form.
  const withRoutine = (terms: ListingTerms) => ({
    ...terms,
    ...pick(published ?? terms, ['weeklyUse', 'turnaroundMinutes']),
  });

  const publish = useTask(async ({ terms, ...extras }: CheckedListing) => {
    const zone = zoneAt(terms.lat, terms.lng);
    const blocks = extras.blocks.filter(
      plan => spanOfPlan(plan, zone).end > now + MINUTE,
    );
    await writeListing(backend, { ...withRoutine(terms), id, hostId }, draftId);
    // Each try is a new request, because the listing may differ from the last.
    await dispatch(
      perform('listing.publish', { ...extras, vehicleId: id, blocks }),
    );
  });

  function preview({ terms, blocks }: CheckedListing) {
    const identity = { id, hostId, timezone: zoneAt(terms.lat, terms.lng) };
    const car = publicCar(withRoutine(terms), identity, published, now);
    const planned = blocks.map(plan => spanOfPlan(plan, car.timezone));
    navigation.navigate('Car', {
      vehicleId: id,
      preview: { ...car, blocked: [...car.blocked, ...planned] },
    });
  }

  return { ...publish, preview };
}
