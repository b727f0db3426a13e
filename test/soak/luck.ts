import crypto from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { NIL, v5 } from 'uuid';
import { dice } from '@dev/art/chance';

/** Every choice of a run comes from its seed. */
export function createLuck(seed) {
  const roll = dice(seed);
  const whole = (least, most) => Math.floor(roll(least, most + 1));
  return {
    whole,
    chance: odds => roll(0, 1) < odds,
    pick: items => items[whole(0, items.length - 1)],
    /** Each order of magnitude is as likely as the next. */
    wait: (least, most) => Math.round(least * (most / least) ** roll(0, 1)),
    weighted(rows) {
      let left = roll(0, 1) * sumBy(rows, row => row.weight);
      return rows.find(row => (left -= row.weight) < 0);
    },
  };
}

/** The server's ids order the jobs that fall due together. Gives a way to undo it. */
export function seedIds(seed) {
  const { randomUUID } = crypto;
  let made = 0;
  crypto.randomUUID = () => v5(`${seed} ${made++}`, NIL);
  return () => Object.assign(crypto, { randomUUID });
}
