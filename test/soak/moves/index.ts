import { call } from '../calls';
import { carMoves } from './cars';
import { claimMoves } from './claims';
import { deskMoves } from './desk';
import { handoverMoves } from './handover';
import { peopleMoves } from './people';
import { everyone } from './rows';
import { tripMoves } from './trips';

const WRONG_TIME_ODDS = 0.06;
const STRANGER_ODDS = 0.07;
const SAME_CAR_ODDS = 0.6;
const SAME_MOVE_ODDS = 0.2;
const RECENT = 40;

/**
 * A row picks a record `from` a collection that `fits` it, and one of those
 * `by` whom it may be made. It calls its action with `input`, or has a `play`.
 */
export const moves = Object.entries({
  ...tripMoves,
  ...handoverMoves,
  ...claimMoves,
  ...carMoves,
  ...peopleMoves,
  ...deskMoves,
}).map(([name, row]) => ({ name, action: name, ...row }));

const carOf = subject => subject.vehicleId ?? subject.id;

/** Favours the car of the move before, so that moves made at once collide. */
function chooseSubject(soak, { from, fits }, previous) {
  const { luck } = soak;
  const all = soak.records.all(from);
  if (luck.chance(WRONG_TIME_ODDS)) {
    return luck.pick(all.slice(-RECENT));
  }
  const now = soak.now();
  const fitting = all.filter(subject => fits(subject, now, soak));
  const near = fitting.filter(
    subject => previous && carOf(subject) === carOf(previous.subject),
  );
  return luck.pick(
    near.length > 0 && luck.chance(SAME_CAR_ODDS) ? near : fitting,
  );
}

/** Half of all strangers are the record's other party. */
function chooseStranger(soak, subject, rightful) {
  const others = everyone(soak).filter(id => !rightful.includes(id));
  const close = others.filter(id =>
    [subject.renterId, subject.hostId].includes(id),
  );
  return soak.luck.pick(
    close.length > 0 && soak.luck.chance(0.5) ? close : others,
  );
}

export function chooseMove(soak, alongside) {
  for (;;) {
    const row = soak.luck.weighted(moves);
    const subject = chooseSubject(soak, row, alongside.at(-1));
    const isNew = !alongside.some(
      move => move.row === row && move.subject === subject,
    );
    if (subject && (isNew || soak.luck.chance(SAME_MOVE_ODDS))) {
      const rightful = row.by(subject, soak);
      const isStranger = soak.luck.chance(row.strangerOdds ?? STRANGER_ODDS);
      const actor = isStranger
        ? chooseStranger(soak, subject, rightful)
        : soak.luck.pick(rightful);
      if (actor) {
        return { row, subject, actor, isStranger };
      }
    }
  }
}

export async function playMove(
  soak,
  step,
  { row, subject, actor, isStranger },
) {
  const turn = { soak, step, actor };
  const outcome = row.play
    ? await row.play(subject, turn)
    : await call(turn, row.action, await row.input(subject, turn));
  if (isStranger && outcome === 'accepted') {
    soak.journal.violate(
      `A stranger was allowed ${row.name}`,
      [subject.id],
      actor,
    );
  }
  return outcome;
}
