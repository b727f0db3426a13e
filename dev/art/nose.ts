import type { Body } from './bodies';
import { badge, plate } from './emblems';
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
  shape,
} from './svg';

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
