import { clamp, range } from 'es-toolkit';
import type { Inks } from './inks';
import {
  curvedPath,
  lattice,
  midpoint,
  straightPath,
  type Cell,
} from './lattice';
import type { Camera } from './projection';

type Pen = CanvasRenderingContext2D;

/** Districts are about 2 km wide, with a main road along each edge. */
const DISTRICT_LEVEL = 14;

/** Blocks from a district's middle to past its farthest corner. */
const REACH = { across: 10, down: 15 };

function paintBuildings(pen: Pen, block: DOMRect, luck: Cell['luck']) {
  const [plotWidth, plotDepth] = [block.width * 0.17, block.height * 0.38];
  range(10).forEach(plot => {
    const depth = plotDepth * (0.55 + luck(plot) * 0.42);
    const y =
      plot < 5
        ? block.top + block.height * 0.12
        : block.bottom - block.height * 0.12 - depth;
    pen.fillRect(
      block.x + block.width * 0.08 + (plot % 5) * plotWidth,
      y,
      plotWidth * (luck(plot + 10) < 0.35 ? 1.02 : 0.86),
      depth,
    );
  });
}

/** A street grid, square to one of the district's main roads. */
function paintDistrict(
  pen: Pen,
  { corners, luck }: Cell,
  size: number,
  ink: Inks,
) {
  const [northWest, northEast, southEast] = corners;
  const outline = straightPath(corners);
  const width = (size / REACH.across) * (1.05 + luck(0) * 0.4);
  const height = (size / REACH.down) * (1.05 + luck(1) * 0.3);
  const [columns, rows] = [
    range(-REACH.across, REACH.across),
    range(-REACH.down, REACH.down),
  ];
  pen.save();
  pen.clip(outline);
  pen.fillStyle = luck(2) < 0.16 ? ink.centre : ink.land;
  pen.fill(outline);
  pen.translate(...midpoint(northWest, southEast));
  pen.rotate(
    Math.atan2(northEast[1] - northWest[1], northEast[0] - northWest[0]) +
      (luck(3) < 0.15 ? 0.7 : Math.round(luck(4)) * (Math.PI / 2)),
  );
  for (const column of columns) {
    for (const row of rows) {
      const topic = column * 53 + row;
      if (luck(topic) < 0.035) {
        pen.fillStyle = ink.park;
        pen.fillRect(column * width, row * height, width, height);
      } else if (size > 280) {
        pen.fillStyle = ink.building;
        paintBuildings(
          pen,
          new DOMRect(column * width, row * height, width, height),
          plot => luck(topic + plot / 20),
        );
      }
    }
  }
  pen.beginPath();
  columns.forEach(column =>
    pen.rect(column * width, -2 * size, width, 4 * size),
  );
  rows.forEach(row => pen.rect(-2 * size, row * height, 4 * size, height));
  pen.strokeStyle = ink.street;
  pen.lineWidth = Math.max(0.8, size / 130);
  pen.stroke();
  if (luck(5) < 0.4) {
    pen.fillStyle = ink.park;
    pen.beginPath();
    pen.rect(
      -2 * width,
      -2 * height,
      width * Math.ceil(1 + luck(6) * 3),
      height * Math.ceil(1 + luck(7) * 4),
    );
    pen.fill();
    pen.stroke();
  }
  pen.restore();
}

export function paintDistricts(pen: Pen, camera: Camera, ink: Inks) {
  if (camera.transform.k / 2 ** DISTRICT_LEVEL >= 40) {
    const { cell, cells } = lattice(camera, DISTRICT_LEVEL);
    pen.globalAlpha = Math.min(1, (cell - 20) / 60);
    cells().forEach(district => paintDistrict(pen, district, cell, ink));
    pen.globalAlpha = 1;
  }
}

const ROAD = { fill: 'road', edge: 'roadEdge', closest: 14 } as const;
const MOTORWAY = {
  fill: 'motorway',
  edge: 'motorwayEdge',
  closest: 56,
} as const;

const NETWORKS = [
  { ...ROAD, level: DISTRICT_LEVEL, trace: straightPath, weight: 0.3 },
  { ...ROAD, level: 11, trace: curvedPath, weight: 0.12 },
  { ...MOTORWAY, level: 12, trace: curvedPath, weight: 0.17 },
  { ...MOTORWAY, level: 9, trace: curvedPath, weight: 0.1 },
];

/** A network appears once its roads are `closest` pixels apart. */
export function paintRoads(pen: Pen, camera: Camera, ink: Inks) {
  for (const { level, closest, trace, fill, edge, weight } of NETWORKS) {
    if (camera.transform.k / 2 ** level < closest) {
      continue;
    }
    const { cell, lines } = lattice(camera, level);
    const roads = lines().map(trace);
    const width = clamp(Math.sqrt(cell) * weight, 1, 40);
    pen.strokeStyle = ink[edge];
    pen.lineWidth = width + Math.min(1.6, width / 2);
    roads.forEach(road => pen.stroke(road));
    pen.strokeStyle = ink[fill];
    pen.lineWidth = width;
    roads.forEach(road => pen.stroke(road));
  }
}
