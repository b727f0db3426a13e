import type { Body } from './bodies';
import { badge, plate } from './emblems';
import { BLACK, PLASTIC, WHITE } from './materials';
import {
  box,
  disc,
  line,
  mirrored,
  moved,
  oval,
  repeat,
  ring,
  shape,
} from './svg';

const lamps = (y: number, housing: string, light: string) =>
  mirrored(
    moved(
      `translate(0 ${y})`,
      line(housing, BLACK, 1.2, 0.8),
      shape(housing, 'url(#ruby)'),
      line(light, '#FF3B3B', 3.6, 0.4),
      line(light, '#FF8A7E', 1.2),
    ),
  );

const uprightLamps = (y: number) =>
  lamps(y, 'M76 -2H86Q91 -14 91 -38H76Z', 'M80 -7V-33H87');

const exhausts = ({ sill }: Body) =>
  mirrored(
    box(52, sill + 3, 20, 8, 'url(#alloy)', 1, 4),
    box(53.3, sill + 4.3, 17.4, 5.4, '#040507', 1, 2.7),
  );

const deck = ({ belt }: Body) =>
  shape(
    `M-78 ${belt + 6}H78L82 ${belt - 3}Q0 ${belt} -82 ${belt - 3}Z`,
    'url(#bonnet)',
  ) +
  box(-92, belt - 16, 184, 14, 'url(#hollow)', 0.7) +
  line(`M-80 ${belt - 2}Q0 ${belt + 1} 80 ${belt - 2}`, 'url(#glint)', 1);

function boot(body: Body, edge: number) {
  const { sill, belt, rugged } = body;
  const bumper = sill + (belt - sill) * 0.42;
  return [
    deck(body),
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
      box(64, sill + 19, 19, 2.6, '#A3141E', 1, 1.3),
    ),
    shape(`M-92 ${sill}v9L-62 ${sill + 16}H62L92 ${sill + 9}v-9Z`, PLASTIC),
    rugged ? box(-40, sill, 80, 7, 'url(#alloy)', 0.85, 3) : '',
    plate(bumper + 12),
  ].join('');
}

const tails: Record<Body['tail'], (body: Body) => string[]> = {
  split: body => [
    boot(body, 62),
    lamps(
      body.belt,
      'M38 -9L86 -6Q91 -12 89 -20L50 -19Q42 -16 38 -9Z',
      'M46 -11.5L85 -9.5L85 -16H58',
    ),
    badge(body.belt - 10),
  ],
  bar: body => [
    boot(body, 62),
    lamps(
      body.belt,
      'M-1 -9H60L87 -8Q91 -13 89 -19L62 -18L52 -13H-1Z',
      'M0 -11H86L85 -16H66',
    ),
    badge(body.belt - 11),
    exhausts(body),
  ],
  upright: body => [
    boot(body, 72),
    uprightLamps(body.belt),
    badge(body.belt - 18),
  ],
  pickup: ({ sill, belt }) => [
    box(-64, belt - 50, 128, 26, 'url(#hollow)', 0.6, 4),
    line(`M-62 ${belt - 50}H62`, WHITE, 0.7, 0.3),
    line(`M-74 ${belt}V${sill + 32}H74V${belt}`, BLACK, 0.8, 0.7),
    box(-92, belt - 3, 184, 6, PLASTIC),
    box(-13, belt - 17, 26, 7, PLASTIC, 1, 2),
    uprightLamps(belt - 6),
    badge(belt - 37),
    box(-92, sill, 184, 29, PLASTIC),
    mirrored(box(32, sill + 10, 60, 15, 'url(#alloy)', 1, 3)),
    plate(sill + 19),
  ],
  vented: body => [
    deck(body),
    moved(
      `translate(0 ${body.belt})`,
      shape('M-85 -8H85L80 -25L40 -28H-40L-80 -25Z', BLACK),
      line('M-44 -13H44M-44 -18H44M-44 -23H44', '#353B45', 1),
      lamps(
        0,
        ring(57, -17, 6) + ring(73, -16.5, 6),
        ring(57, -17, 4) + ring(73, -16.5, 4),
      ),
      badge(-18),
    ),
    moved(
      `translate(0 ${body.sill})`,
      shape('M-92 0V12L-68 18L-54 32H54L68 18L92 12V0Z', BLACK),
      repeat(7, fin => box(fin * 17 - 52, 0, 2, 11, '#39404A')),
      mirrored(disc(38, 22, 6, 'url(#alloy)'), disc(38, 22, 4.6, '#040507')),
      plate(22),
    ),
  ],
};

export const drawTail = (body: Body) => tails[body.tail](body).join('');
