import type { Body } from './bodies';
import { BLACK, PLASTIC, WHITE } from './materials';
import { drawNose } from './nose';
import {
  box,
  clipped,
  line,
  mirrored,
  moved,
  oval,
  repeat,
  ring,
  shape,
} from './svg';
import { drawTail } from './tail';

/** Every end is drawn this wide, then stretched to the body's true width. */
const DRAWN_WIDTH = 184;

/** Half the roof's width: tall bodies have more upright sides. */
const roofEdge = ({ height }: Body) => 22 + height * 0.25;

function silhouette(body: Body) {
  const { sill, belt, height } = body;
  const roof = roofEdge(body);
  return `M-84 ${sill}Q-92 ${sill} -92 ${sill + 12}V${belt - 30}Q-92 ${
    belt - 10
  } -81 ${belt}
    Q${-roof - 12} ${height - 22} ${-roof} ${height - 7}C${6 - roof} ${
    height - 1
  } -30 ${height} 0 ${height}
    S${roof - 6} ${height - 1} ${roof} ${height - 7}Q${roof + 12} ${
    height - 22
  } 81 ${belt}
    Q92 ${belt - 10} 92 ${belt - 30}V${sill + 12}Q92 ${sill} 84 ${sill}Z`;
}

function screen(body: Body, isFront: boolean) {
  const inset = isFront ? 0 : 6;
  const [foot, top] = [
    body.belt + 1 + inset * 1.4,
    body.height - 9 - inset / 3,
  ];
  const [wide, narrow] = [75 - inset * 1.5, roofEdge(body) - 4 - inset / 2];
  const pane = `M${-wide} ${foot}Q${-narrow - 9} ${
    top - 13
  } ${-narrow} ${top}Q0 ${top + 6} ${narrow} ${top}Q${narrow + 9} ${
    top - 13
  } ${wide} ${foot}Q0 ${foot - 4} ${-wide} ${foot}Z`;
  const dashboard = [
    line(ring(35, foot - 4, 16), BLACK, 3, 0.8),
    box(-10, top - 9, 20, 6, BLACK, 0.85, 2.5),
    box(-3, top - 4, 6, 8, BLACK, 0.85),
    line(`M-52 ${foot + 2}L-8 ${foot}M2 ${foot + 2.5}L48 ${foot}`, BLACK, 1.3),
  ].join('');
  return clipped(
    'screen',
    pane,
    shape(pane, 'url(#glass)'),
    mirrored(
      box(24, body.belt + 11, 21, 14, BLACK, 0.5, 6),
      box(13, body.belt - 14, 43, 25, BLACK, 0.5, 9),
    ),
    isFront ? dashboard : box(-15, top - 1.5, 30, 2, '#D5232E', 1, 1),
    shape(
      `M-58 ${foot - 4}L-24 ${top + 4}h30L-28 ${foot - 4}ZM-20 ${foot - 4}L14 ${
        top + 4
      }h7L-13 ${foot - 4}Z`,
      WHITE,
      0.08,
    ),
    line(pane, BLACK, 3.5),
  );
}

const tyreAndMirror = ({ belt }: Body) =>
  mirrored(
    oval(78, 0, 36, 5, 'url(#shadow)'),
    box(56, 6, 22, 40, '#07090C', 1, 5),
    box(65, -0.5, 26, 62, 'url(#rubber)', 1, 6),
    repeat(4, groove => box(70 + groove * 5, 0, 1, 50, '#000000', 0.7)),
    moved(
      `translate(84 ${belt + 2})`,
      shape('M-6 -4L8 -1V3L-8 2Z', BLACK),
      shape('M1 1Q0 11 6 11Q19 11 20 5Q21 -1 14 -1Z', PLASTIC),
      shape('M1 3Q0 11 6 11Q19 11 20 4Z', 'url(#bonnet)'),
    ),
  );

/** The car from ahead or behind, centred on x = 0 and standing on y = 0. */
export function drawEnd(body: Body, isFront: boolean) {
  const { width, height, sill, belt } = body;
  const outline = silhouette(body);
  return moved(
    `scale(${width / DRAWN_WIDTH} 1)`,
    oval(0, 2, 165, 24, 'url(#shadow)', 0.65),
    oval(0, 5, 128, 14, 'url(#shadow)'),
    box(-70, sill - 7, 140, 20, '#07090C', 1, 5),
    tyreAndMirror(body),
    clipped(
      'body',
      outline,
      box(-93, belt - 1, 186, height - belt + 2, 'url(#roof)'),
      box(-93, sill, 186, belt - sill, 'url(#flank)'),
      isFront ? drawNose(body) : drawTail(body),
      box(-93, 0, 186, height, 'url(#ends)'),
      moved('translate(0 -1.4)', line(outline, 'url(#glint)', 1.2, 0.7)),
      line(outline, BLACK, 0.7, 0.4),
    ),
    screen(body, isFront),
  );
}
