import { difference } from 'es-toolkit';
import { actions } from '@server/registry';
import { calls, userIdOf } from '../support/calls';
import { anyone } from '../support/calls/callers';
import { testMarket } from '../support/market';
import { outcomeOf } from '../support/world';

const market = testMarket();
const { world } = market;

test('every action has a row', () => {
  expect(Object.keys(calls).sort()).toEqual(Object.keys(actions).sort());
});

function expectedOf({ by, suspended, others = {} }) {
  const outcomeFor = kind =>
    typeof others === 'string' ? others : others[kind] ?? 'notAllowed';
  const signedOut = by.includes('signedOut') ? 'accepted' : 'signedOut';
  return {
    ...Object.fromEntries([
      ...by.map(kind => [kind, 'accepted']),
      ...difference(anyone, by).map(kind => [kind, outcomeFor(kind)]),
    ]),
    signedOut,
    suspended: suspended ? 'accepted' : 'suspended',
    unjoined: suspended ? 'accepted' : 'notAllowed',
    deleted: signedOut,
  };
}

test.each(Object.entries(calls))('who may call %s', async (action, row) => {
  const input = await row.input(market);
  const arranged = await market.save();
  const outcomes = {};
  const changedByOthers = [];

  for (const kind of anyone) {
    const call = world.callAs(userIdOf(kind));
    outcomes[kind] = await outcomeOf(call(action, input));
    if (!row.by.includes(kind)) {
      changedByOthers.push(...arranged.changes());
    }
    await arranged.restore();
  }

  // These are the rightful caller, so only their standing can refuse them.
  const userId = row.by.find(userIdOf);
  const standings = {
    suspended: tx => tx.update('users', userId, { suspended: true }),
    unjoined: tx => tx.update('users', userId, { termsAcceptedAt: null }),
    deleted: tx => tx.delete('users', userId),
  };
  for (const [kind, change] of Object.entries(standings)) {
    await world.db.transact(async tx => change(tx));
    outcomes[kind] = await outcomeOf(world.callAs(userId)(action, input));
    await arranged.restore();
  }

  expect(outcomes).toEqual(expectedOf(row));
  expect(
    changedByOthers.filter(path => !path.startsWith('rateCounts/')),
  ).toEqual([]);
});
