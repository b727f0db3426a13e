import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { ActionName, InputOf } from '@domain/api';
import { isUncertain, refusalOf } from '@/services/failure';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';
import { session } from '@/store/session';
import { useTask } from './useTask';

/**
 * One server action. Until a request gets a definite answer, another tap
 * repeats it under the same id, so nothing can happen twice. Pass a stored
 * `requestId` to carry that promise across a restart.
 */
export function useAction<Name extends ActionName>(action: Name) {
  const dispatch = useAppDispatch();
  const openRequest = useRef<string | null>(null);
  return useTask(async (input: InputOf<Name>, requestId?: string) => {
    openRequest.current = requestId ?? openRequest.current ?? uuid();
    try {
      const result = await dispatch(
        perform(action, input, openRequest.current),
      );
      openRequest.current = null;
      return result;
    } catch (error) {
      if (!isUncertain(refusalOf(error))) {
        openRequest.current = null;
      }
      throw error;
    } finally {
      dispatch(session.actions.acted(Date.now()));
    }
  });
}
