import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';

export const useMessageCount = () =>
  useRecord('messageCounts', useMe().id, { keep: true }).data ?? null;
