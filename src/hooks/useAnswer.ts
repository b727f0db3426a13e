import { useCallback } from 'react';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ActionName, InputOf, OutputOf } from '@domain/api';
import type { Refusal } from '@domain/refusal';
import { api } from '@/store/api';
import { useLoadable, type ReadOptions } from './loadable';

/** Asks the server something that changes nothing. With no input it does not ask. */
export function useAnswer<Name extends ActionName>(
  action: Name,
  input: InputOf<Name> | null,
  options: ReadOptions = {},
) {
  const question = input && { action, input };
  const { currentData, error, isFetching, isUninitialized, refetch } =
    api.useAskQuery(question ?? skipToken, {
      refetchOnReconnect: true,
      refetchOnMountOrArgChange: 2,
    });
  const retry = useCallback(() => {
    if (!isUninitialized) {
      void refetch();
    }
  }, [isUninitialized, refetch]);
  const refusal = isFetching ? null : (error as Refusal | undefined) ?? null;
  return useLoadable(
    { data: currentData as OutputOf<Name> | undefined, refusal, retry },
    question,
    options,
  );
}
