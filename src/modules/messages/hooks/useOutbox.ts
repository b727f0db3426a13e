import { useEffect, useMemo, useState } from 'react';
import { differenceBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { Message } from '@domain/records/messages';
import { useDraft } from '@/hooks/useDraft';
import { useMe } from '@/hooks/useMe';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { sendMessage } from '@/services/messages.service';
import { useMessageCount } from './useMessageCount';

export type Unsent = Pick<Message, 'id' | 'text'> & { accepted?: true };
type Progress = 'sending' | 'failed' | 'refused';

const initial: Unsent[] = [];

export const useUnsent = (bookingId: string) =>
  useDraft({ key: `unsent.${bookingId}`, initial });

export type Outbox = ReturnType<typeof useOutbox>;

/** Keeps a message on the phone until it arrives. A retry has its id, so none doubles. */
export function useOutbox(bookingId: string, arrived: Message[]) {
  const backend = useBackend();
  const senderId = useMe().id;
  const counted = useMessageCount();
  const [kept, setUnsent] = useUnsent(bookingId);
  const [progress, setProgress] = useState<Record<string, Progress>>({});
  // One accepted just now holds its place until the live thread shows it.
  const unsent = useMemo(
    () =>
      differenceBy(kept, arrived, ({ id }) => id).filter(
        ({ id, accepted }) => !accepted || id in progress,
      ),
    [kept, arrived, progress],
  );
  useEffect(() => {
    if (unsent.length < kept.length) {
      setUnsent(unsent);
    }
  }, [kept, unsent, setUnsent]);
  const write = useTask(({ id, text }: Unsent) =>
    sendMessage(backend, { id, text, bookingId, senderId }, counted),
  );

  const discard = ({ id }: Unsent) =>
    setUnsent(all => all.filter(each => each.id !== id));

  async function attempt(message: Unsent) {
    const note = (step: Progress) =>
      setProgress(all => ({ ...all, [message.id]: step }));
    note('sending');
    const outcome = await write.run(message);
    if (outcome.ok) {
      setUnsent(all =>
        all.map(each =>
          each.id === message.id ? { ...each, accepted: true } : each,
        ),
      );
    } else {
      note(outcome.refusal.code === 'notAllowed' ? 'refused' : 'failed');
    }
  }

  return {
    unsent,
    progressOf: ({ id }: Unsent) => progress[id] ?? 'failed',
    attempt,
    discard,
    send(text: string) {
      const message = { id: uuid(), text };
      setUnsent(all => [...all, message]);
      void attempt(message);
    },
  };
}
