import type { Body } from './bodies';
import { BLACK, CHROME, WHITE } from './materials';
import { disc, line, mirrored, moved, repeat, ring, shape } from './svg';

const SPOKE = 'M1 10L3 34L8 71L16 69.5L9 32L9 8Z';

/** Drawn with a radius of 100, then scaled to the tyre. */
export function drawWheel(
  { tyre, spokes, rugged, caliper = '#23272E' }: Body,
  axle: number,
) {
  const slimming = spokes > 7 ? 0.62 : 1;
  const spoke = mirrored(
    shape(SPOKE, 'url(#alloy)'),
    line('M9 14L9 32L16 69', '#59616D', 1.4),
  );
  return moved(
    `translate(${axle} ${tyre - 0.6}) scale(${tyre / 100})`,
    disc(0, 0, 100, 'url(#rubber)'),
    line(ring(0, 0, 92), WHITE, 1.5, 0.08),
    line(ring(0, 0, 81), BLACK, 4, 0.6),
    moved(
      `scale(${rugged ? 0.93 : 1.04})`,
      disc(0, 0, 74, '#07090C'),
      disc(0, 0, 53, '#454B55'),
      line(ring(0, 0, 44), '#626974', 7),
      disc(0, 0, 30, '#1A1D23'),
      line('M46 -22A51 51 0 0 1 46 22', caliper, 15),
      repeat(spokes, index =>
        moved(
          `rotate(${axle + (index * 360) / spokes}) scale(${slimming} 1)`,
          spoke,
        ),
      ),
      line(ring(0, 0, 72), CHROME, 4),
      line(ring(0, 0, 69), BLACK, 1.5, 0.45),
      disc(0, 0, 18, 'url(#alloy)'),
      repeat(5, index =>
        moved(`rotate(${index * 72})`, disc(0, 13, 2.2, '#30353D')),
      ),
      disc(0, 0, 8, '#1A1F27'),
      line(ring(0, 0, 5), CHROME, 1.2),
    ),
  );
}
