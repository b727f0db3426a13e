import { tokenise } from '@dev/standIns/cardTokens';
import { signIdToken } from '@dev/standIns/identity';
import { anyone, members, renter } from './callers';

const details = { displayName: 'Ana Costa', phone: '+14155550124' };
const newcomer = { email: 'new@example.com', locale: 'en-GB' };

const proofOf = async world => ({
  provider: 'apple',
  idToken: await signIdToken(
    { provider: 'apple', email: newcomer.email, nonce: 'raw' },
    world.now(),
  ),
  nonce: 'raw',
  authorizationCode: 'code',
  name: 'Ana',
});

const open = input => ({ by: anyone, suspended: true, input });
const own = input => ({ by: members, suspended: true, input: () => input });
const card = number => ({
  token: tokenise({ number, expiryMonth: 1, expiryYear: 2099 }),
});
const onCard = {
  by: renter,
  suspended: true,
  others: 'cardMissing',
  async input(market) {
    await market.renter.call('card.add', card('5555555555554444'));
    return { cardId: market.renter.cardId };
  },
};
const withPhoto = (purpose, fields = {}) => ({
  by: ['stranger'],
  others: 'photoNotYours',
  input: async ({ world }) => ({
    ...fields,
    photoUrl: await world.picture('', { ownerId: 'stranger', purpose }),
  }),
});

export const accountCalls = {
  'app.status': open(() => ({})),
  'places.find': open(() => ({ text: 'paris', language: 'en' })),
  'places.nearest': open(() => ({ lat: 48.85, lng: 2.35 })),
  'signIn.sendCode': open(() => newcomer),
  'signIn.withCode': open(async ({ world }) => {
    await world.callAs(null)('signIn.sendCode', newcomer);
    const [code] = (await world.observe()).mailbox.at(-1).text.match(/\d{6}/);
    return { ...newcomer, code, proof: await proofOf(world) };
  }),
  'signIn.withPlatform': open(async ({ world }) => ({
    proof: await proofOf(world),
    locale: 'fr',
  })),
  'account.join': own({ ...details, acceptsTerms: true }),
  'account.changeDetails': { by: members, input: () => details },
  'account.setAvatar': withPhoto('avatar'),
  'account.submitLicence': {
    ...withPhoto('licence', {
      number: 'X7654321',
      country: 'GB',
      expiry: '2099-01-31',
    }),
    others: {
      renter: 'licenceInUse',
      host: 'photoNotYours',
      support: 'photoNotYours',
    },
  },
  'account.previewDeletion': own({}),
  'account.delete': {
    by: ['stranger', 'support'],
    suspended: true,
    others: 'tripActive',
    input: ({ ahead }) => ({ shown: [{ id: ahead.id, refund: ahead.total }] }),
  },
  'card.add': own(card('5555555555554444')),
  'card.makeDefault': onCard,
  'card.remove': onCard,
  'payout.connect': own({}),
  'notices.readAll': own({}),
  'installation.register': own({ token: 'phone' }),
  'installation.forget': open(async market => {
    await market.renter.call('installation.register', { token: 'phone' });
    return { token: 'phone' };
  }),
};
