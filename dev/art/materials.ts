import { fadeX, fadeY, glow, mix } from './svg';

export const BLACK = '#0B0E13';
export const WHITE = '#FFFFFF';
export const PLASTIC = '#1B1F26';
export const CHROME = '#D5DBE3';

/** The gradients of a car. Its y axis points up, so each starts at the foot. */
export function materials(colour: string, sky: string) {
  const lit = (share: number) => mix(colour, mix(sky, WHITE, 0.65), share);
  const shaded = (share: number) => mix(colour, '#070B14', share);
  return [
    fadeY(
      'flank',
      [0, shaded(0.6)],
      [0.14, shaded(0.3)],
      [0.3, shaded(0.2)],
      [0.52, shaded(0.12)],
      [0.72, colour],
      [0.9, lit(0.14)],
      [1, lit(0.08)],
    ),
    fadeY('roof', [0, lit(0.08)], [0.6, colour], [1, lit(0.3)]),
    fadeY('bonnet', [0, lit(0.08)], [1, lit(0.45)]),
    fadeY('sheen', [0, lit(0.9), 0.5], [1, lit(0.9), 0]),
    fadeY('hollow', [0, shaded(0.85), 0], [1, shaded(0.85), 0.42]),
    fadeX(
      'ends',
      [0, BLACK, 0.42],
      [0.05, BLACK, 0.14],
      [0.18, BLACK, 0],
      [0.8, BLACK, 0],
      [0.95, BLACK, 0.16],
      [1, BLACK, 0.45],
    ),
    fadeX(
      'glint',
      [0, WHITE, 0],
      [0.3, WHITE, 0.8],
      [0.7, WHITE, 0.55],
      [1, WHITE, 0],
    ),
    fadeY(
      'glass',
      [0, '#0A1018'],
      [0.5, mix('#111B27', sky, 0.14)],
      [1, mix('#1A2736', sky, 0.46)],
    ),
    fadeY('alloy', [0, '#8A929E'], [0.55, '#D3D9E0'], [1, '#F7F9FB']),
    fadeY('rubber', [0, '#0C0E11'], [0.6, '#25282E'], [1, '#15171B']),
    fadeY('lens', [0, '#4B586A'], [1, '#0F151E']),
    fadeY('ruby', [0, '#4A060C'], [1, '#B3121F']),
    glow('highlight', lit(0.85)),
    glow('shadow', '#04060A'),
  ].join('');
}
