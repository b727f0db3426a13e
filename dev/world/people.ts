import { randomUUID } from 'node:crypto';
import { NO_TRIP_AHEAD } from '@domain/licence';
import type { ActionName, InputOf, OutputOf } from '@domain/api';
import type { Licence, User } from '@domain/records/people';
import { Refused } from '@domain/refusal';
import { createUser } from '@server/account/createUser';
import { startRun } from '@server/core/run';
import { answerRequest } from '@server/entryPoints';
import { drawLicence } from '../art/licence';
import { tokenise } from '../standIns/cardTokens';
import { addPicture } from './pictures';
import type { Stage } from './stage';

/** Calls the server as this user, or signed out. A refusal is thrown. */
export const callerFor =
  ({ server }: Stage, userId: string | null) =>
  async <Name extends ActionName>(
    action: Name,
    input: InputOf<Name>,
    requestId: string = randomUUID(),
  ) => {
    const reply = await answerRequest(server, userId, {
      action,
      requestId,
      input,
    });
    if (reply.refusal) {
      throw new Refused(reply.refusal.code, reply.refusal.facts);
    }
    return reply.result as OutputOf<Name>;
  };

export type PersonOptions = Partial<Omit<User, 'licence' | 'cards'>> & {
  licence?: Partial<Licence> | null;
  cardNumber?: string | null;
};

export type Person = Awaited<ReturnType<typeof addPerson>>;

const specimen = { number: 'D1234567', country: 'US', expiry: '2099-12-31' };

/** An account that is ready to book, unless the options say otherwise. */
export async function addPerson(stage: Stage, options: PersonOptions = {}) {
  const { licence = {}, cardNumber = '4242424242424242', ...fields } = options;
  const {
    id = randomUUID(),
    displayName = 'Ana Silva',
    avatarUrl = null,
  } = fields;
  const email = fields.email ?? `${id.slice(0, 8)}@example.com`;
  const now = stage.server.now();
  const card = { ...specimen, ...licence, name: displayName };
  const photoUrl = licence
    ? await addPicture(stage, drawLicence(card), {
        ownerId: id,
        purpose: 'licence',
      })
    : '';

  await startRun(stage.server).transact(async work => {
    createUser(work, id, email, 'en-US');
    work.update('profiles', id, { displayName, avatarUrl });
    work.update('users', id, {
      displayName,
      phone: '+14155550123',
      termsAcceptedAt: now,
      licence: licence && {
        ...specimen,
        photoUrl,
        status: 'verified',
        rejectionReason: null,
        submittedAt: now,
        neededAt: NO_TRIP_AHEAD,
        reviewedAt: licence.status === 'pending' ? null : now,
        ...licence,
      },
      ...fields,
    });
  });
  const call = callerFor(stage, id);
  const saved = cardNumber
    ? await call('card.add', {
        token: tokenise({
          number: cardNumber,
          expiryMonth: 12,
          expiryYear: 2039,
        }),
      })
    : null;
  return { id, email, cardId: saved?.id ?? 'none', call };
}

export const verifyLicence = ({ server }: Stage, userId: string) =>
  server.db.transact(async tx => {
    const { licence } = await tx.need('users', userId);
    tx.update('users', userId, {
      licence: licence && {
        ...licence,
        status: 'verified',
        rejectionReason: null,
        reviewedAt: server.now(),
      },
    });
  });
