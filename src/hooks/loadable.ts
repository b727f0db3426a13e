import { useEffect } from 'react';
import type { Refusal } from '@domain/refusal';
import { useAppDispatch, useAppSelector, useOnline } from '@/store/hooks';
import { kept } from '@/store/kept';

/** Loading while it has neither data nor a refusal. */
export type Loadable<Data> = {
  data: Data | undefined;
  refusal: Refusal | null;
  retry(): void;
};

/** `keep` stores the answer on the phone, to show offline and after a restart. */
export type ReadOptions = { keep?: boolean };

const offline: Refusal = { code: 'offline' };

/** Falls back on the kept answer, and names being offline as the reason. */
export function useLoadable<Data>(
  fresh: Loadable<Data>,
  question: object | null,
  { keep = false }: ReadOptions,
): Loadable<Data> {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const key = keep && question ? JSON.stringify(question) : null;
  const kind =
    question && 'from' in question ? String(question.from) : 'answers';
  const stored = useAppSelector(state =>
    key && fresh.data === undefined ? state.kept[kind]?.[key] : undefined,
  );
  useEffect(() => {
    if (key && fresh.data !== undefined) {
      dispatch(kept.actions.read({ kind, key, value: fresh.data }));
    }
  }, [dispatch, kind, key, fresh.data]);

  const isDenied = fresh.refusal?.code === 'notAllowed';
  const data =
    fresh.data === undefined && !isDenied
      ? (stored as Data | undefined)
      : fresh.data;
  return {
    data,
    refusal: online || !question ? fresh.refusal : offline,
    retry: fresh.retry,
  };
}
