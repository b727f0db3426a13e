import { range } from 'es-toolkit';
import type { Inks } from './inks';
import {
  curvedPath,
  lattice,
  midpoint,
  straightPath,
  type Cell,
  type Pixel,
} from './lattice';
import type { Camera } from './projection';

const TURN = 2 * Math.PI;

/** From pole to pole: about one every 15 km. */
const RIVERS = 2 ** 11;

function patch({ corners, luck }: Cell, size: number) {
  const [x, y] = midpoint(corners[0], corners[2]);
  return straightPath(
    range(90).map((step): Pixel => {
      const angle = (step / 90) * TURN;
      const lobe = (count: number) =>
        Math.sin(angle * count + luck(count) * TURN) / count;
      const radius =
        size * (0.6 + luck(1)) * (1 + 0.42 * (lobe(2) + lobe(3) + lobe(7) / 2));
      return [x + Math.cos(angle) * radius, y + Math.sin(angle) * radius];
    }),
  );
}

/** Forests and lakes fade as the map closes in, so that no address ends up in one. */
export function paintCountryside(
  pen: CanvasRenderingContext2D,
  camera: Camera,
  ink: Inks,
) {
  for (const level of [8, 10, 12, 13]) {
    const size = camera.transform.k / 2 ** level;
    if (size < 24 || size > 320) {
      continue;
    }
    pen.globalAlpha = Math.min(1, (320 - size) / 60);
    for (const cell of lattice(camera, level).cells()) {
      const isLake = cell.luck(0) < 0.05;
      if (cell.luck(0) < 0.26) {
        pen.fillStyle = isLake ? ink.water : ink.park;
        pen.fill(patch(cell, size * (isLake ? 0.1 : 0.2)));
      }
    }
  }
  pen.globalAlpha = 1;
}

export function paintRivers(
  pen: CanvasRenderingContext2D,
  { transform, width, height }: Camera,
  ink: Inks,
) {
  const spacing = transform.k / RIVERS;
  if (spacing < 160) {
    return;
  }
  pen.strokeStyle = ink.water;
  pen.lineWidth = spacing / 70;
  const first = Math.floor(-transform.y / spacing);
  for (const river of range(first, first + Math.ceil(height / spacing) + 2)) {
    const reach = Math.ceil(pen.lineWidth);
    const course = range(-reach, Math.ceil(width) + reach + 4, 4).map(
      (x): Pixel => {
        // A whole number of bends round the world meets itself at the date line.
        const bend = (count: number) =>
          Math.sin(transform.invertX(x) * TURN * count + river * count);
        return [
          x,
          transform.y +
            spacing *
              (river +
                0.3 * bend(701) +
                0.08 * bend(3301) +
                0.025 * bend(9103)),
        ];
      },
    );
    pen.stroke(curvedPath(course));
  }
}
