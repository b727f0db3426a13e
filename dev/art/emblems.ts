import { BLACK, PLASTIC } from './materials';
import { box, disc, line, moved, ring } from './svg';

/** A dealer's plate with no number, so that it agrees with any listing. */
export const plate = (y: number) =>
  moved(
    `translate(0 ${y})`,
    box(-21, -5.8, 42, 11, BLACK, 0.6, 1.8),
    box(-20, -4.5, 40, 9, '#EEF1F4', 1, 1.2),
    line(`${ring(-6, 0, 2.2)}M-3.8 0H8v-2M4.6 0v-1.6`, '#0A6A4B', 1.2),
  );

export const badge = (y: number) =>
  disc(0, y, 4.2, 'url(#alloy)') + disc(0, y, 2.9, PLASTIC);
