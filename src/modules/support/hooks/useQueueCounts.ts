import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SECOND } from '@domain/time';
import { useAnswer } from '@/hooks/useAnswer';

/** Counts cannot be listened to, so they are asked again while the desk shows. */
export function useQueueCounts() {
  const counts = useAnswer('desk.counts', {});
  const { retry } = counts;
  useFocusEffect(
    useCallback(() => {
      retry();
      const timer = setInterval(retry, 30 * SECOND);
      return () => clearInterval(timer);
    }, [retry]),
  );
  return counts;
}
