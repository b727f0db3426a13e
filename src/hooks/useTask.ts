import { useState } from 'react';
import { Refused, type Refusal } from '@domain/refusal';
import { useDevice } from '@/providers/outside';
import { refusalOf } from '@/services/failure';
import { useOnline } from '@/store/hooks';

export type Outcome<Result> =
  | { ok: true; result: Result }
  | { ok: false; refusal: Refusal };

/** Something a user sets off that needs the server. It never throws. */
export function useTask<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
) {
  const device = useDevice();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  if (online && refusal?.code === 'offline') {
    setRefusal(null);
  }

  async function run(...args: Args): Promise<Outcome<Result>> {
    setRefusal(null);
    setBusy(true);
    try {
      if (!online) {
        throw new Refused('offline');
      }
      return { ok: true, result: await task(...args) };
    } catch (error) {
      const reason = refusalOf(error);
      if (reason.code === 'unexpected') {
        device.reportCrash(error);
      }
      setRefusal(reason);
      return { ok: false, refusal: reason };
    } finally {
      setBusy(false);
    }
  }
  return { run, busy, refusal, clear: () => setRefusal(null) };
}
