import type { Body } from './bodies';
import { BLACK, CHROME, PLASTIC, WHITE } from './materials';
import {
  box,
  clipped,
  disc,
  line,
  mirrored,
  moved,
  oval,
  repeat,
  ring,
  shape,
} from './svg';

/** A dealer's plate with no number, so that it agrees with any listing. */
const plate = (y: number) =>
  moved(
    `translate(0 ${y})`,
    box(-21, -5.8, 42, 11, BLACK, 0.6, 1.8),
    box(-20, -4.5, 40, 9, '#EEF1F4', 1, 1.2),
    line(`${ring(-6, 0, 2.2)}M-3.8 0H8v-2M4.6 0v-1.6`, '#0A6A4B', 1.2),
  );

const badge = (y: number) =>
  disc(0, y, 4.2, 'url(#alloy)') + disc(0, y, 2.9, PLASTIC);

function grille({ nose, grille: [half, depth, bars] }: Body) {
  if (depth === 0) {
    return badge(nose - 6);
  }
  const [top, foot] = [nose + 3, nose + 3 - depth];
  const mouth = `M${4 - half} ${top}Q0 ${top + 2} ${half - 4} ${top}q4 0 4 -4L${
    half - 4
  } ${foot + 4}q-1 -4 -6 -4H${10 - half}q-5 0 -6 4L${-half} ${
    top - 4
  }q0 4 4 4Z`;
  const slats =
    bars === 'upright'
      ? repeat(21, slat => `M${(slat - 10) * 4.4} ${foot}V${top + 2}`)
      : repeat(9, slat => `M${-half} ${top - 3 - slat * 4}H${half}`);
  return [
    shape(mouth, '#07090C'),
    clipped(
      'grille',
      mouth,
      line(slats, CHROME, 1, bars === 'upright' ? 0.8 : 0.35),
    ),
    line(mouth, 'url(#alloy)', 1.3),
    badge(top - depth / 2),
  ].join('');
}

function headlamp({ nose, grille: [half, depth] }: Body) {
  const inner = Math.max(half + 3, 46);
  const housing = `M${inner} 2Q70 6 87 8Q89 0 84 -5Q68 -7 ${inner + 5} -5Z`;
  return moved(
    `translate(0 ${nose}) rotate(${depth === 0 ? 14 : 0} 66 0)`,
    shape(housing, 'url(#lens)'),
    line(housing, BLACK, 1),
    ...[66, 77].map(
      x => disc(x, -1, 3.2, '#8394A8') + disc(x, -1, 2, '#F2F8FF'),
    ),
    line(`M${inner + 4} 1Q70 4.5 85 6L84 -1`, '#BFE0FF', 3.4, 0.3),
    line(`M${inner + 4} 1Q70 4.5 85 6L84 -1`, WHITE, 1.3),
  );
}

export function drawNose(body: Body) {
  const {
    sill,
    nose,
    belt,
    rugged,
    grille: [, depth],
  } = body;
  const lip = nose + 8;
  const bonnet = `M-75 ${belt}Q-82 ${belt - 8} -78 ${lip + 3}Q0 ${lip - 7} 78 ${
    lip + 3
  }Q82 ${belt - 8} 75 ${belt}Z`;
  const intake = `M-54 ${sill + 5}L-44 ${sill + 21}H44L54 ${sill + 5}Z`;
  return [
    shape(bonnet, 'url(#bonnet)'),
    line(bonnet, BLACK, 0.5, 0.5),
    oval(-14, lip + 6, 66, 6, 'url(#highlight)', 0.6),
    oval(0, sill + 28, 100, 6, 'url(#highlight)', 0.4),
    mirrored(
      shape(
        `M54 ${belt}Q48 ${lip + 8} 34 ${lip}Q56 ${lip + 6} 62 ${belt}Z`,
        BLACK,
        0.12,
      ),
      line(`M54 ${belt - 1}Q48 ${lip + 8} 34 ${lip}`, WHITE, 0.6, 0.5),
      oval(72, nose - 12, 28, 8, 'url(#shadow)', 0.25),
      shape(
        `M62 ${sill + 6}L57 ${sill + 19}L84 ${sill + 28}Q87 ${sill + 16} 84 ${
          sill + 7
        }Z`,
        BLACK,
      ),
      line(`M57 ${sill + 20}L84 ${sill + 29}`, WHITE, 0.7, 0.4),
      line(`M67 ${sill + 13}L80 ${sill + 15}`, CHROME, 1.5),
      headlamp(body),
    ),
    shape(intake, BLACK),
    line(
      repeat(
        3,
        slat => `M${slat * 2.5 - 48} ${sill + 9 + slat * 4}H${48 - slat * 2.5}`,
      ),
      '#353B45',
      0.9,
    ),
    box(-92, sill, 184, rugged ? 8 : 3, PLASTIC),
    rugged ? box(-42, sill, 84, 6, 'url(#alloy)', 0.85, 3) : '',
    grille(body),
    plate(Math.min(sill + 24, nose - depth - 6)),
  ].join('');
}

function tailLamp({ belt, tail }: Body) {
  const [housing, light] = {
    bar: [
      'M-1 -9H60L87 -8Q91 -13 89 -19L62 -18L52 -13H-1Z',
      'M0 -11H60L86 -11L85 -16H66',
    ],
    split: [
      'M38 -9L86 -6Q91 -12 89 -20L50 -19Q42 -16 38 -9Z',
      'M46 -11.5L85 -9.5L85 -16H58',
    ],
    upright: ['M75 -2H84Q91 -14 91 -38H75Z', 'M79 -7V-33H87'],
  }[tail] as [string, string];
  return moved(
    `translate(0 ${belt})`,
    line(housing, BLACK, 1.2, 0.8),
    shape(housing, 'url(#ruby)'),
    line(light, '#FF3B3B', 3.6, 0.4),
    line(light, '#FF8A7E', 1.2),
  );
}

export function drawTail(body: Body) {
  const { sill, belt, rugged, tail } = body;
  const bumper = sill + (belt - sill) * 0.42;
  const edge = tail === 'upright' ? 73 : 62;
  return [
    shape(
      `M-78 ${belt + 6}H78L82 ${belt - 3}Q0 ${belt} -82 ${belt - 3}Z`,
      'url(#bonnet)',
    ),
    box(-92, belt - 16, 184, 14, 'url(#hollow)', 0.7),
    line(`M-80 ${belt - 2}Q0 ${belt + 1} 80 ${belt - 2}`, 'url(#glint)', 1),
    shape(`M-44 ${bumper + 21}H44L35 ${bumper + 4}H-35Z`, 'url(#hollow)'),
    box(-92, bumper - 16, 184, 11, 'url(#hollow)', 0.7),
    oval(0, bumper - 3, 110, 4, 'url(#highlight)', 0.6),
    mirrored(
      line(
        `M${edge + 3} ${belt + 7}L${edge} ${bumper + 9}q-1 -9 -10 -9H0`,
        BLACK,
        0.55,
        0.6,
      ),
      tailLamp(body),
    ),
    shape(`M-92 ${sill}v9L-62 ${sill + 16}H62L92 ${sill + 9}v-9Z`, PLASTIC),
    rugged
      ? box(-40, sill, 80, 7, 'url(#alloy)', 0.85, 3)
      : repeat(5, fin => box(fin * 15 - 31, sill, 2, 10, '#39404A')),
    mirrored(
      box(64, sill + 19, 19, 2.6, '#A3141E', 1, 1.3),
      box(52, sill + 3, 20, 8, 'url(#alloy)', 1, 4),
      box(53.3, sill + 4.3, 17.4, 5.4, '#040507', 1, 2.7),
    ),
    plate(bumper + 12),
    badge(belt - (tail === 'upright' ? 18 : 10)),
  ].join('');
}
