import { union, without } from 'es-toolkit';
import { limits } from '@domain/limits';
import { Refused } from '@domain/refusal';
import { useMe } from './useMe';
import { useTask } from './useTask';
import { useBackend } from '@/providers/outside';
import { changeOwnUser } from '@/services/ownUser.service';

export function useBlocking() {
  const backend = useBackend();
  const me = useMe();
  return useTask(async (change: 'block' | 'unblock', userId: string) => {
    const blockedIds =
      change === 'block'
        ? union(me.blockedIds, [userId])
        : without(me.blockedIds, userId);
    if (blockedIds.length > limits.blockedUsers) {
      throw new Refused('tooManyBlocked', { most: limits.blockedUsers });
    }
    await changeOwnUser(backend, me.id, { blockedIds });
  });
}
