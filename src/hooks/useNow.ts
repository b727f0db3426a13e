import { useEffect, useState } from 'react';
import { SECOND } from '@domain/time';
import { useDevice } from '@/providers/outside';
import { useAppSelector } from '@/store/hooks';

/** The server's time. It re-renders its caller at each tick, so call it in a leaf. */
export function useNow(tick = 30 * SECOND) {
  const { clock } = useDevice();
  const skew = useAppSelector(state => state.session.clockSkew);
  const [phoneTime, setPhoneTime] = useState(clock.now);
  useEffect(() => {
    const update = () => setPhoneTime(clock.now());
    // A new skew was measured just now, not at the last tick.
    if (skew !== 0) {
      update();
    }
    const timer = setInterval(update, tick);
    const stop = clock.onJump(update);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [clock, skew, tick]);
  return phoneTime + skew;
}
