import { useCallback, useEffect, useRef, useState } from 'react';
import { SECOND } from '@domain/time';
import type { Overview } from '../../stack/overview';
import { signedInUserId } from '../accountSwitch';
import { control } from '../devServer';

type Shown = Overview & { userId: string | null };

export type SectionProps = {
  overview: Shown;
  /** Calls a control route, and shows what it changed. */
  steer(path: string, body: object): Promise<void>;
};

/** The stack's state, read afresh every second. */
export function useOverview() {
  const [overview, setOverview] = useState<Shown>();
  const [isStopped, setStopped] = useState(false);
  const reads = useRef({ begun: 0, shown: 0 });

  const refresh = useCallback(async () => {
    const read = ++reads.current.begun;
    const userId = signedInUserId();
    const answer = await control<Overview>('overview', { userId }).catch(
      () => null,
    );
    // A slow answer must not undo a switch that has been flipped since.
    if (read > reads.current.shown) {
      reads.current.shown = read;
      setStopped(!answer);
      setOverview(last => (answer ? { ...answer, userId } : last));
    }
  }, []);

  useEffect(() => {
    void refresh();
    const timer = setInterval(() => document.hidden || refresh(), SECOND);
    return () => clearInterval(timer);
  }, [refresh]);

  const steer: SectionProps['steer'] = (path, body) =>
    control(path, body).then(refresh);
  return { overview, isStopped, steer };
}
