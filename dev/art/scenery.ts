import type { Dice } from './chance';
import { box, disc, line, mix, moved, oval, repeat, shape } from './svg';

// Scenery stands on y = 0, the far edge of the road, and rises into negative y.
export const WIDTH = 1200;

export const band = (y: number, height: number, fill: string, opacity = 1) =>
  box(0, y, WIDTH, height, fill, opacity);

export const sun = (x: number, y: number, radius: number) =>
  disc(x, y, radius * 6, 'url(#light)', 0.6) + disc(x, y, radius, '#FFF8E6');

export const clouds = (roll: Dice, opacity: number) =>
  repeat(5, index => {
    const [x, y] = [index * 270 + roll(-40, 120), roll(-420, -240)];
    return repeat(3, () =>
      oval(
        x + roll(-70, 70),
        y + roll(-12, 12),
        roll(90, 170),
        roll(12, 26),
        'url(#cloud)',
        opacity,
      ),
    );
  });

export function hills(roll: Dice, foot: number, height: number, fill: string) {
  const [long, short] = [roll(0, 6), roll(0, 6)];
  const crest = repeat(61, step => {
    const rise =
      0.62 +
      0.28 * Math.sin(step / 8 + long) +
      0.1 * Math.sin(step / 3.1 + short);
    return `L${step * 20} ${foot - height * rise}`;
  });
  return shape(`M0 ${foot}${crest}V${foot}Z`, fill);
}

export const peaks = (roll: Dice, height: number, rock: string, cap: string) =>
  repeat(5, index =>
    moved(
      `translate(${((index * 2) % 5) * 290 + roll(-50, 80)} 0) scale(${roll(
        3,
        3.8,
      )} ${(height * roll(0.72, 1)) / 100})`,
      shape(
        'M-100 0L-58 -44L-46 -50L-24 -78L-14 -83L0 -100L16 -84L24 -80L44 -54L56 -48L100 0Z',
        rock,
      ),
      shape(
        'M-32 -68L-24 -78L-14 -83L0 -100L16 -84L24 -80L34 -67L21 -71L16 -61L6 -72L-4 -62L-12 -73L-22 -64L-23 -71Z',
        cap,
      ),
      shape(
        'M0 -100L16 -84L24 -80L44 -54L56 -48L100 0H22L6 -34L13 -52L1 -70L5 -83Z',
        '#1D2F55',
        0.2,
      ),
    ),
  );

export const pines = (
  roll: Dice,
  count: number,
  height: number,
  fill: string,
) =>
  repeat(count, index =>
    moved(
      `translate(${((index + roll(0, 1)) * WIDTH) / count} 0) scale(${
        (height * roll(0.6, 1)) / 100
      })`,
      shape(
        'M-2 0V-10L-23 -8L-12 -29L-19 -27L-8 -50L-14 -48L-5 -71L-9 -69L0 -100L9 -69L5 -71L14 -48L8 -50L19 -27L12 -29L23 -8L2 -10V0Z',
        fill,
      ),
    ),
  );

export const towers = (
  roll: Dice,
  tallest: number,
  wall: string,
  pane?: string,
) =>
  repeat(14, index => {
    const [x, width, height] = [
      index * 90 + roll(-30, 0),
      roll(56, 88),
      tallest * roll(0.4, 1),
    ];
    const columns = Math.floor((width - 10) / 12);
    const panes = () =>
      repeat(columns * Math.floor(height / 18 - 1), at =>
        roll(0, 1) < 0.4
          ? ''
          : `M${Math.round(x + 8 + (at % columns) * 12)} ${Math.round(
              14 - height + Math.floor(at / columns) * 18,
            )}h7v9h-7Z`,
      );
    return [
      box(x, -height, width, height, wall),
      box(x + width * 0.25, -height - roll(0, 18), width * 0.45, 20, wall),
      pane
        ? shape(panes(), pane, 0.6) +
          box(x + width * 0.78, -height, width * 0.22, height, '#101A33', 0.1)
        : '',
    ].join('');
  });

/** A clump of leaves as one path, which rasterises much faster than many. */
const foliage = (roll: Dice, x: number, y: number, spread: number) =>
  repeat(spread * 0.9, () => {
    const [turn, reach] = [roll(0, 6.3), Math.sqrt(roll(0, 1)) * spread];
    const [left, top] = [
      x + Math.cos(turn) * reach - 7,
      y + Math.sin(turn) * reach * 0.7,
    ];
    const droop = Math.round(roll(-2, 6));
    return `M${Math.round(left)} ${Math.round(top)}l8 -5l7 ${droop + 5}l-8 5Z`;
  });

export function tree(roll: Dice, x: number, size: number, leaf: string) {
  const shade = mix(leaf, '#0A2420', 0.36);
  // Boughs spiral outwards by the golden angle, which fills a crown evenly.
  const bough = (index: number) => {
    const reach = Math.sqrt(1 - index / 17) * roll(70, 86);
    const [across, up] = [
      Math.cos(index * 2.4) * reach,
      Math.sin(index * 2.4) * reach * 0.88 - 226,
    ];
    return (
      oval(across, up + 3, 28, 20, shade) +
      shape(foliage(roll, across, up + 4, 36), shade) +
      shape(foliage(roll, across - 2, up - 4, 30), leaf) +
      shape(
        foliage(roll, across - 8, up - 12, 18),
        mix(leaf, '#FFF6B8', roll(0.12, 0.38)),
      )
    );
  };
  return moved(
    `translate(${x} 0) scale(${size})`,
    shape(
      'M-8 0Q-3 -70 -6 -120L-40 -195L-36 -198L0 -136L30 -204L34 -200L6 -118Q4 -60 9 0Z',
      '#4A3B32',
    ),
    repeat(17, bough),
  );
}

export const hedge = (roll: Dice) =>
  band(-44, 44, '#3A6045') +
  shape(
    repeat(30, bush => foliage(roll, bush * 41, -36, 24)),
    '#4C7852',
  );

export const palm = (roll: Dice, x: number, leaf: string) => {
  const [lean, height] = [roll(-40, 40), roll(270, 350)];
  return moved(
    `translate(${x} 0)`,
    shape(
      `M-8 0Q-10 ${-height / 2} ${lean - 4} ${-height}h8Q2 ${-height / 2} 8 0Z`,
      mix(leaf, '#7A5A44', 0.55),
    ),
    repeat(12, frond =>
      moved(
        `translate(${lean} ${-height}) scale(${frond % 2 ? -1 : 1} 1) rotate(${
          frond * 10 - 62 + roll(-7, 7)
        })`,
        shape(
          'M0 0Q54 -40 104 18L88 6L86 14L74 0L70 10L59 -4L53 7L44 -6L36 4L28 -5Z',
          mix(leaf, '#06201A', roll(0, 0.35)),
        ),
      ),
    ),
  );
};

export const streetLamp = (x: number, isLit: boolean) =>
  line(`M${x} 0V-270q0 -26 30 -26h22`, '#27303F', 5) +
  box(x + 34, -296, 32, 7, isLit ? '#FFF1C9' : '#27303F', 1, 3) +
  (isLit ? disc(x + 50, -290, 62, 'url(#light)', 0.7) : '');

export const railing = (colour: string) =>
  line(`M0 -52H${WIDTH}`, colour, 5) +
  line(`M0 -34H${WIDTH}M0 -17H${WIDTH}`, colour, 1.5) +
  line(
    repeat(16, post => `M${post * 80 + 20} 0V-52`),
    colour,
    4,
  );

export function townhouse(x: number, height: number, wall: string) {
  const sash = (at: number) =>
    moved(
      `translate(${22 + (at % 3) * 60} ${
        36 - height + Math.floor(at / 3) * 92
      })`,
      box(-4, -4, 44, 64, '#FBF8F1'),
      box(0, 0, 36, 56, mix(wall, '#35506B', 0.72)),
      line('M18 0V56M0 28H36', '#FBF8F1', 2),
      box(-6, 60, 48, 4, '#000000', 0.12),
    );
  return moved(
    `translate(${x} 0)`,
    box(0, -height, 200, height, wall),
    box(0, -height, 200, 16, '#000000', 0.1),
    box(197, -height, 3, height, '#000000', 0.1),
    box(-4, -height - 6, 208, 13, '#F6F1E7'),
    repeat(9, sash),
  );
}
