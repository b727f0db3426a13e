import { dice, nth } from './chance';
import {
  box,
  disc,
  line,
  mirrored,
  mix,
  moved,
  oval,
  picture,
  ring,
  shape,
} from './svg';

const SKINS = ['#F4CFB2', '#E7B48F', '#CF9669', '#A86F48', '#7D4E33'];
const HAIRS = ['#231C1C', '#1D2129', '#3E2A20', '#6B4226', '#9A6634'];
const OUTFITS = [
  { wall: '#D6EBE1', top: '#0F5F48' },
  { wall: '#FBE6C8', top: '#B5532F' },
  { wall: '#D9E5F6', top: '#28436F' },
  { wall: '#F4DCDA', top: '#7A3247' },
  { wall: '#E5E0F2', top: '#3C3A56' },
  { wall: '#E6EBD3', top: '#586B37' },
  { wall: '#D3EAEE', top: '#C98A22' },
];

/** What falls behind the head and what lies over it, with the nose at x = 0. */
const HAIRCUTS = [
  {
    behind:
      'M-84 180C-96 40 96 40 84 180Q86 250 102 310Q0 350 -102 310Q-86 250 -84 180Z',
    over: 'M-72 186C-84 60 84 60 72 186Q56 150 18 122Q-14 160 -72 186Z',
  },
  {
    behind: '',
    over: 'M-68 184Q-86 120 -56 100C-40 60 50 62 62 100Q86 116 68 184L58 142Q20 146 -40 124Q-60 140 -68 184Z',
  },
  {
    behind: ring(0, 72, 34),
    over: 'M-70 184C-90 56 90 56 70 184Q56 138 0 120Q-56 138 -70 184Z',
  },
  {
    behind: '',
    over: 'M-68 180C-84 58 84 58 68 180L56 132Q0 116 -56 132ZM-68 190C-70 304 70 304 68 190Q58 226 34 224Q0 208 -34 224Q-58 226 -68 190ZM-26 230Q0 222 26 230Q22 253 0 253Q-22 253 -26 230Z',
  },
  {
    behind: 'M-86 180C-96 42 96 42 86 180Q96 250 66 264H-66Q-96 250 -86 180Z',
    over: 'M-72 190C-88 56 88 56 72 190L58 148Q0 138 -58 148Z',
  },
  {
    behind:
      ring(0, 128, 76) +
      ring(-48, 144, 44) +
      ring(48, 144, 44) +
      ring(-36, 102, 44) +
      ring(36, 102, 44),
    over: 'M-70 180C-84 60 84 60 70 180Q58 128 0 126Q-58 128 -70 180Z',
  },
];

const INK = '#2A1F1D';

/** A head and shoulders that fill a square of 400. */
export function drawSitter(seed: number) {
  const roll = dice(seed);
  const depth = roll(0, SKINS.length);
  const skin = nth(SKINS, depth);
  // Hair stays darker than the skin, so that it reads in a small avatar.
  const hair = nth(HAIRS, roll(0, HAIRS.length - depth * 0.6));
  const shade = mix(skin, '#6B2F1E', 0.24);
  const { wall, top } = nth(OUTFITS, seed);
  const { behind, over } = nth(HAIRCUTS, seed);
  const glasses = mirrored(
    line(`${ring(28, 184, 20)}M0 180Q5 180 8 183M48 181L67 177`, INK, 3),
  );
  return moved(
    'translate(200 -22) scale(1.14)',
    box(-200, 0, 400, 400, wall),
    disc(0, 200, 164, '#FFFFFF', 0.35),
    shape(behind, mix(hair, '#000000', 0.12)),
    shape('M-146 400C-142 326 -96 312 -36 296H36C96 312 142 326 146 400Z', top),
    shape(
      'M-28 240V284Q-30 294 -40 298C-30 340 30 340 40 298Q30 294 28 284V240Z',
      skin,
    ),
    shape('M-28 240V274Q0 298 28 280V240Z', shade),
    line('M-42 299C-30 342 30 342 42 299', mix(top, '#FFFFFF', 0.25), 7),
    mirrored(oval(68, 192, 11, 17, mix(skin, shade, 0.5))),
    shape(
      'M-67 170C-67 76 67 76 67 170C70 232 38 270 0 270S-70 232 -67 170Z',
      skin,
    ),
    mirrored(
      oval(40, 212, 13, 8, '#E2614F', 0.15),
      oval(27, 185, 5, 6, INK),
      line('M16 166Q28 159 42 166', hair, 4.5),
    ),
    shape(over, hair),
    line('M-8 210Q0 217 8 210', shade, 4),
    shape('M-20 231Q0 236 20 231Q14 247 0 247T-20 231Z', '#8E3B36'),
    shape('M-17 232.5Q0 236 17 232.5Q12 241 0 241T-17 232.5Z', '#FFFFFF'),
    roll(0, 1) < 0.3 ? glasses : '',
  );
}

export const drawPortrait = (seed: number) =>
  picture(400, 400, drawSitter(seed));
