import {
  doc,
  increment,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import type { Message, MessageCount } from '@domain/records/messages';
import { isSpent } from '@domain/threads';
import type { Backend } from './backend.service';
import { writeOnce } from './evidence.service';

/** The rules take a message only with a step of its sender's count. */
export function sendMessage(
  backend: Backend,
  message: Omit<Message, 'sentAt'>,
  counted: MessageCount | null,
) {
  const { id: messageId, senderId: id } = message;
  const step = isSpent(counted)
    ? { count: 1, since: serverTimestamp() }
    : { count: increment(1) };
  const batch = writeBatch(backend.db).set(
    doc(backend.db, 'messageCounts', id),
    { id, messageId, ...step },
    { merge: true },
  );
  return writeOnce(backend, 'messages', message, batch);
}
