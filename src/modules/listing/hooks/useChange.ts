import { useState } from 'react';
import type { Refusal } from '@domain/refusal';
import type { Change } from './carCalendar';

/** Follows one change to a calendar, so its control can show how it went. */
export function useChange(onDone?: () => void) {
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  async function follow(change: Change) {
    setBusy(true);
    setRefusal(null);
    const outcome = await change;
    setBusy(false);
    return outcome.ok ? onDone?.() : setRefusal(outcome.refusal);
  }
  return { follow, busy, refusal };
}
