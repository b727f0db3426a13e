import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Party } from '@domain/records/trips';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecords';
import { useOnline } from '@/store/hooks';
import { useIsInFront } from './useIsInFront';

/** Marks a thread read up to the last message shown, while the user is looking at it. */
export function useMarkRead(bookingId: string, side: Party, shownUpTo: number) {
  const isLooking = [useIsFocused(), useIsInFront(), useOnline()].every(
    Boolean,
  );
  const { data: thread } = useRecord('threads', bookingId);
  const { run } = useAction('thread.read');
  const mark = useEffectEvent((upTo: number) => run({ bookingId, upTo }));
  const isOwed =
    isLooking &&
    thread?.[side].unread.some(({ sentAt }) => sentAt <= shownUpTo);
  useEffect(() => {
    if (isOwed) {
      void mark(shownUpTo);
    }
  }, [isOwed, shownUpTo]);
}
