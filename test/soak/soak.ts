import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/time';
import { localStage } from '@dev/world/localStage';
import { testPorts } from '../ports';
import { connectClients } from '../support/client';
import { sweep } from './calls';
import { assembleCast } from './cast';
import { checkEverything, checkSafety } from './checks';
import { faultOdds, strikes } from './faults';
import { reportUnexpected } from './invoke';
import { createJournal } from './journal';
import { createLuck, seedIds } from './luck';
import { chooseMove, moves, playMove } from './moves';
import { createRecords } from './records';
import { createTimeline } from './timeline';
import { windDown } from './windDown';

const MOST_AT_ONCE = 12;
const PROGRESS_EVERY = 250;

// The same in any year, and ahead of the real clock, which the rules read.
const START = Date.UTC(2056, 1, 25);

async function openSoak(seed, print) {
  const stage = localStage(
    testPorts(),
    `demo-soak-${randomUUID().slice(0, 8)}`,
    {
      clock: 'stopped',
      pictures: 'blank',
    },
  );
  await stage.setClock(START);
  const { db, now } = stage.server;
  const records = createRecords();
  const copied = { ...db, transact: body => records.transact(db, body) };
  const made = {};
  const soak = {
    db,
    now,
    records,
    stage: { ...stage, server: { ...stage.server, db: copied } },
    standIns: stage.standIns,
    clients: await connectClients(stage),
    luck: createLuck(seed),
    timeline: createTimeline(stage),
    journal: createJournal(now, print),
    hasFaults: false,
    outageEnds: 0,
    sweepsResume: 0,
    newId: kind => `${kind}-${(made[kind] = (made[kind] ?? 0) + 1)}`,
    meanwhile: task => task.catch(error => reportUnexpected(soak, error)),
  };
  return soak;
}

/** The steps that begin together: the sweep, unless it is late, and some moves. */
function nextBurst(soak) {
  const { luck, timeline } = soak;
  const sweepAfter = delay => ({
    name: 'sweep',
    play: step => timeline.after(delay).then(() => sweep(soak, step)),
  });
  const burst = [];
  if (strikes(soak, 'sweepLate')) {
    soak.sweepsResume = soak.now() + luck.wait(HOUR / 2, 8 * HOUR);
  }
  if (soak.now() >= soak.sweepsResume) {
    burst.push(sweepAfter(0));
    if (strikes(soak, 'sweepsOverlapped')) {
      burst.push(sweepAfter(luck.pick([0, luck.whole(0, 5 * MINUTE)])));
    }
  }
  const chosen = [];
  for (let left = luck.whole(2, MOST_AT_ONCE); left > 0; left -= 1) {
    const move = chooseMove(soak, chosen);
    burst.push({
      name: move.row.name,
      play: step => playMove(soak, step, move),
    });
    chosen.push(move);
  }
  return burst;
}

function nextPause({ luck, now, outageEnds }) {
  if (now() < outageEnds) {
    return luck.wait(2 * HOUR, 16 * HOUR);
  }
  return luck.chance(0.012)
    ? luck.wait(8 * HOUR, 3 * DAY)
    : luck.wait(MINUTE, 2.5 * HOUR);
}

async function takeSteps(soak, steps, onProgress) {
  let step = 0;
  soak.hasFaults = true;
  while (step < steps) {
    for (const { name, play } of nextBurst(soak).slice(0, steps - step)) {
      step += 1;
      soak.meanwhile(
        play(step).then(outcome => soak.journal.countMove(name, outcome)),
      );
      if (step % PROGRESS_EVERY === 0) {
        onProgress(step);
      }
    }
    await soak.timeline.after(nextPause(soak), () => checkSafety(soak));
  }
}

function countEndings({ records, journal }) {
  const endings = {
    bookings: ({ stopped, checkOut }) =>
      `trip ${stopped?.reason ?? (checkOut ? 'checkedOut' : 'endedBySupport')}`,
    claims: ({ type, stage }) => `${type} claim ${stage}`,
    cases: ({ kind }) => `case ${kind}`,
    payouts: ({ tries }) => `payout ${tries > 1 ? 'retried' : 'paid at once'}`,
  };
  for (const [from, endingOf] of Object.entries(endings)) {
    records
      .all(from)
      .forEach(record => journal.count('states', endingOf(record)));
  }
}

/** Plays one seed, and gives its violations and how often each thing happened. */
export async function runSoak({ seed, steps, print = _line => {} }) {
  const soak = await openSoak(seed, print);
  const restoreIds = seedIds(seed);
  const { journal, timeline, records, stage } = soak;
  journal.tallies.faults = mapValues(faultOdds, () => 0);
  moves.forEach(({ name }) => (journal.tallies.moves[name] = {}));
  const checkStored = check =>
    timeline.after(0, () => records.reload(soak.db).then(() => check(soak)));

  async function story() {
    await assembleCast(soak);
    await takeSteps(soak, steps, step => {
      const day = Math.ceil((soak.now() - START) / DAY);
      print(
        `Step ${step} of ${steps}, day ${day}, ${journal.violations.size} violations`,
      );
    });
    await checkStored(checkSafety);
    await windDown(soak, steps);
    await checkStored(checkEverything);
    countEndings(soak);
  }

  await soak.meanwhile(
    Promise.all([story(), timeline.play(2 * MINUTE + steps * SECOND)]),
  );
  restoreIds();
  await soak.clients.close();
  await stage.reset();
  await stage.close();
  return { ...journal.tallies, violations: [...journal.violations.values()] };
}
