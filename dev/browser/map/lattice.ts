import { range } from 'es-toolkit';
import { noise, wrap } from '@dev/art/chance';
import type { Camera } from './projection';

export type Pixel = [x: number, y: number];

/** The visible part of a bent grid that cuts the world into 2^level columns. */
export function lattice({ transform, width, height }: Camera, level: number) {
  const count = 2 ** level;
  const cell = transform.k / count;
  const visible = (offset: number, length: number) =>
    range(
      Math.floor(-offset / cell) - 2,
      Math.ceil((length - offset) / cell) + 3,
    );
  const luck = (column: number, row: number, topic: number) =>
    noise(wrap(column, count), row, topic + level / 32);
  const corner = (column: number, row: number): Pixel => [
    transform.x + (column + (luck(column, row, 0) - 0.5) * 0.44) * cell,
    transform.y + (row + (luck(column, row, 1) - 0.5) * 0.44) * cell,
  ];
  const [columns, rows] = [
    visible(transform.x, width),
    visible(transform.y, height),
  ];
  return {
    /** A cell's width in pixels. */
    cell,
    lines: () => [
      ...columns.map(column => rows.map(row => corner(column, row))),
      ...rows.map(row => columns.map(column => corner(column, row))),
    ],
    cells: () =>
      columns.slice(1, -2).flatMap(column =>
        rows.slice(1, -2).map(
          (row): Cell => ({
            corners: [
              corner(column, row),
              corner(column + 1, row),
              corner(column + 1, row + 1),
              corner(column, row + 1),
            ],
            luck: topic => luck(column, row, topic + 2),
          }),
        ),
      ),
  };
}

export type Cell = {
  /** Clockwise from the north-west. */
  corners: [Pixel, Pixel, Pixel, Pixel];
  /** A number in [0, 1) that this cell always gives for this topic. */
  luck(topic: number): number;
};

export const midpoint = (from: Pixel, to: Pixel): Pixel => [
  (from[0] + to[0]) / 2,
  (from[1] + to[1]) / 2,
];

export function straightPath(points: Pixel[]) {
  const path = new Path2D();
  points.forEach(point => path.lineTo(...point));
  return path;
}

export function curvedPath(points: Pixel[]) {
  const path = new Path2D();
  points.forEach((point, index) =>
    path.quadraticCurveTo(
      ...point,
      ...midpoint(point, points[index + 1] ?? point),
    ),
  );
  return path;
}
