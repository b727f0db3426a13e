import { useCallback } from 'react';
import { drafts, type Draft } from '@/store/drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { State } from '@/store/store';

/** Like `useState`, but it survives a restart and goes at sign-out. JSON only. */
export function useDraft<Value>({ key, initial }: Draft<Value>) {
  const dispatch = useAppDispatch();
  const stored = useAppSelector(
    state => state.drafts[key] as Value | undefined,
  );
  const save = useCallback(
    (next: Value | ((current: Value) => Value)) =>
      dispatch((_, getState: () => State) => {
        const current = (getState().drafts[key] ?? initial) as Value;
        const value = next instanceof Function ? next(current) : next;
        dispatch(drafts.actions.saved({ key, value }));
      }),
    [dispatch, key, initial],
  );
  const drop = useCallback(
    () => void dispatch(drafts.actions.dropped(key)),
    [dispatch, key],
  );
  return [stored ?? initial, save, drop] as const;
}
