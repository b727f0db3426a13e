import type { Body } from './bodies';
import { BLACK, CHROME, PLASTIC, WHITE } from './materials';
import { box, clipped, disc, line, moved, oval, ring, shape } from './svg';
import { drawWheel } from './wheel';

/** Light and shade that give the flat flank a shoulder and a waist. */
function sculpting({
  length,
  sill,
  nose,
  belt,
  axles: [front, rear],
  tyre,
}: Body) {
  const shoulder = `M20 ${nose + 2}Q${front + 20} ${belt - 13} ${length / 2} ${
    belt - 8
  }T${length} ${belt - 2}`;
  const [from, to] = [front + tyre + 10, rear - tyre];
  const waist = `M${from} ${sill + 17}Q${to - 70} ${sill + 18} ${to} ${
    sill + 32
  }`;
  return [
    shape(`${shoulder}v12L20 ${belt + 4}Z`, 'url(#sheen)'),
    shape(
      `${shoulder}v-16Q${length / 2} ${belt - 30} 20 ${nose}Z`,
      'url(#hollow)',
      0.55,
    ),
    line(shoulder, 'url(#glint)', 0.9),
    oval(
      (from + to) / 2,
      sill + 30,
      (to - from) * 0.62,
      17,
      'url(#shadow)',
      0.26,
    ),
    shape(`${waist}V${sill + 10}H${from}Z`, 'url(#glint)', 0.2),
    line(waist, 'url(#glint)', 0.7, 0.55),
    ...[front, rear].map(axle =>
      oval(axle, tyre * 2 + 9, 62, 15, 'url(#highlight)', 0.42),
    ),
  ].join('');
}

function arch({ tyre, rugged }: Body, axle: number) {
  const gap = tyre + (rugged ? 6 : 3.5);
  const curve = (r: number) =>
    `M${axle - r} 0V${tyre}a${r} ${r} 0 0 0 ${2 * r} 0V0`;
  return [
    rugged
      ? shape(curve(gap + 6), '#262B33')
      : line(curve(gap + 1.6), WHITE, 3.2, 0.2),
    line(curve(gap + (rugged ? 7 : 4.5)), BLACK, 2, 0.12),
    shape(curve(gap), '#05070A'),
  ].join('');
}

function glazing({
  windows,
  screens,
  pillars,
  handles,
  belt,
  height,
  mirror: [x],
}: Body) {
  const streak = (at: number, width: number) =>
    `M${at} ${belt - 10}L${at + 50} ${height}h${width}L${at + width} ${
      belt - 10
    }Z`;
  return [
    shape(screens + windows, 'url(#glass)'),
    clipped(
      'windows',
      windows,
      ...handles.map(
        ([seat]) =>
          box(seat - 2, belt + 9, 12, 16, BLACK, 0.5, 5) +
          box(seat - 9, belt - 10, 17, 19, BLACK, 0.5, 6),
      ),
      shape(
        streak(x + 14, 26) + streak(x + 46, 7) + streak(x + 118, 30),
        WHITE,
        0.08,
      ),
      shape(pillars, BLACK, 0.92),
      line(windows, BLACK, 4),
    ),
    line(windows, CHROME, 1.1, 0.9),
  ].join('');
}

const lamps = ({ headlamp, tailLamp }: Body) =>
  [
    shape(headlamp, 'url(#lens)'),
    clipped(
      'headlamp',
      headlamp,
      moved(
        'translate(-4 2.6)',
        line(headlamp, '#BFE0FF', 4.5, 0.35),
        line(headlamp, WHITE, 1.8),
      ),
    ),
    shape(tailLamp, 'url(#ruby)'),
    clipped(
      'tailLamp',
      tailLamp,
      moved('translate(6 -3.5)', line(tailLamp, '#FF6B62', 1.8)),
    ),
    line(headlamp + tailLamp, BLACK, 0.8, 0.85),
  ].join('');

const handle = ([x, y]: [number, number]) =>
  moved(
    `translate(${x} ${y - 3})`,
    oval(0, -0.5, 6, 4, BLACK, 0.22),
    box(-10, -2.6, 20, 3.4, BLACK, 0.45, 1.7),
    box(-10, -1.4, 20, 3.2, 'url(#bonnet)', 1, 1.6),
  );

const doorMirror = ([x, y]: [number, number]) =>
  moved(
    `translate(${x} ${y})`,
    oval(12, -11, 15, 6, 'url(#shadow)', 0.35),
    shape('M0 -6L4 2H13L11 -6Z', BLACK),
    shape('M0 2Q2 11 15 12Q21 12 21 6Q21 -2 15 -2Q4 -2 0 2Z', PLASTIC),
    shape('M0 2Q2 11 15 12Q19 12 19 6L18 1Z', 'url(#bonnet)'),
  );

/** The car's left side, centred on x = 0 and standing on y = 0. */
export function drawSide(body: Body) {
  const { length, height, sill, belt, axles, tyre, outline, rugged, rails } =
    body;
  const [front, rear] = axles;
  return moved(
    `translate(${-length / 2} 0)`,
    oval(length / 2, 0, length * 0.66, 26, 'url(#shadow)', 0.6),
    oval(length / 2, 3, length * 0.58, 13, 'url(#shadow)'),
    ...axles.map(axle => oval(axle, 1, 76, 8, 'url(#shadow)')),
    disc(front + 15, tyre + 4, tyre - 3, '#0A0C10'),
    disc(rear - 15, tyre + 4, tyre - 3, '#0A0C10'),
    box(front - tyre, sill - 5, rear - front + 2 * tyre, 30, '#07090C', 1, 6),
    clipped(
      'body',
      outline,
      box(-2, belt - 1, length + 6, height - belt + 4, 'url(#roof)'),
      box(-2, sill - 2, length + 6, belt - sill + 2, 'url(#flank)'),
      sculpting(body),
      box(-2, 0, length + 6, height + 4, 'url(#ends)'),
      moved('translate(0 -1.6)', line(outline, 'url(#glint)', 1.4, 0.7)),
      moved('translate(0.7 0)', line(body.shutLines, WHITE, 0.5, 0.22)),
      line(body.shutLines, BLACK, 0.7, 0.6),
      line(
        ring(rear + 26, Math.max(belt - 17, tyre * 2 + 12), 5.5),
        BLACK,
        0.5,
        0.4,
      ),
      shape(body.trim, PLASTIC),
      box(front, sill - 1, rear - front, rugged ? 11 : 5, PLASTIC),
      ...axles.map(axle => arch(body, axle)),
      lamps(body),
      line(outline, BLACK, 0.9, 0.4),
    ),
    glazing(body),
    rails ? line(rails, '#2F353E', 2.6) : '',
    ...body.handles.map(handle),
    doorMirror(body.mirror),
    ...axles.map(axle => drawWheel(body, axle)),
  );
}
