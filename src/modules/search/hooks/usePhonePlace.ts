import { useCallback, useEffect } from 'react';
import { distanceKm } from '@domain/geo';
import { useLocate } from '@/hooks/useLocate';
import { placeAt, useSearchPlace } from '@/hooks/useSearchPlan';
import { useDevice } from '@/providers/outside';

/** A smaller move is the fix wandering, and not worth another search. */
const MOVED_KM = 0.2;

/** Keeps the search where the phone is, until the renter names a place. */
export function usePhonePlace() {
  const { clock } = useDevice();
  const { locate, problem } = useLocate();
  const [place, setPlace] = useSearchPlace();
  const followsPhone = !place?.name;

  const follow = useCallback(async () => {
    const here = await locate();
    setPlace(last =>
      !here || (last && (last.name || distanceKm(last, here) < MOVED_KM))
        ? last
        : placeAt(here),
    );
  }, [locate, setPlace]);

  useEffect(() => {
    if (followsPhone) {
      void follow();
    }
  }, [followsPhone, follow]);

  useEffect(() => {
    if (problem === 'denied') {
      setPlace(last => (last?.name ? last : null));
    }
  }, [problem, setPlace]);

  // Looking again on waking would nag someone who has not said yes.
  const mayFollow = place?.name === null;
  useEffect(
    () => (mayFollow ? clock.onJump(follow) : undefined),
    [mayFollow, clock, follow],
  );
  return { problem, lookAgain: () => void (followsPhone && follow()) };
}
