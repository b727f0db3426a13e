import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { SECOND } from '@domain/time';
import { useDevice } from '@/providers/outside';
import { useAppSelector } from '@/store/hooks';

function useClock(tick = 30 * SECOND) {
  const { clock } = useDevice();
  const skew = useAppSelector(state => state.session.clockSkew);
  const watch = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, tick);
      const stop = clock.onJump(onTick);
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    [clock, tick],
  );
  return { clock, skew, watch };
}

/** The server's time. It re-renders its caller at each tick, so call it in a leaf. */
export function useNow(tick?: number) {
  const { clock, skew, watch } = useClock(tick);
  const [phoneTime, setPhoneTime] = useState(clock.now);
  useEffect(() => watch(() => setPhoneTime(clock.now())), [clock, watch]);
  return phoneTime + skew;
}

/** A number that moves in steps with the server's time. Only a step re-renders. */
export function useByNow(stepAt: (now: number) => number) {
  const { clock, skew, watch } = useClock();
  return useSyncExternalStore(watch, () => stepAt(clock.now() + skew));
}
