import { escape, sumBy } from 'es-toolkit';
import { drawSitter } from './portrait';
import {
  box,
  clipped,
  fadeX,
  line,
  moved,
  picture,
  repeat,
  shape,
  tag,
} from './svg';

type Licence = {
  name: string;
  number: string;
  country: string;
  expiry: string;
};

const NAVY = '#1F3A5F';

const words = (
  x: number,
  y: number,
  size: number,
  fill: string,
  text: string,
) =>
  tag(
    'text',
    {
      x,
      y,
      fill,
      'font-size': size,
      'font-weight': 700,
      'font-family': 'Helvetica, Arial, sans-serif',
    },
    escape(text),
  );

/** A long value shrinks to stay on the card. */
const field = (y: number, label: string, value: string) =>
  words(450, y, 20, '#5B6B80', label) +
  words(450, y + 42, Math.min(38, 860 / value.length), '#14233A', value);

/** A specimen card on a table, 1200 by 800, like no real country's. */
export function drawLicence({ name, number, country, expiry }: Licence) {
  const sitter = drawSitter(sumBy([...name], letter => letter.charCodeAt(0)));
  return picture(
    1200,
    800,
    fadeX('card', [0, '#E6F1F4'], [0.55, '#F8F4EA'], [1, '#F5E3E8']),
    box(0, 0, 1200, 800, '#39434F'),
    box(84, 94, 1040, 640, '#000000', 0.25, 40),
    box(80, 80, 1040, 640, 'url(#card)', 1, 36),
    line(
      repeat(
        24,
        wave => `M80 ${226 + wave * 18}q130 -44 260 0t260 0t260 0t260 0`,
      ),
      NAVY,
      1,
      0.09,
    ),
    shape('M80 196V116q0 -36 36 -36h968q36 0 36 36v80Z', NAVY),
    words(130, 155, 46, '#FFFFFF', 'DRIVING LICENCE'),
    words(860, 151, 34, '#FCD34D', 'SPECIMEN'),
    clipped(
      'photo',
      'M130 240h276v360h-276Z',
      moved('translate(88 240) scale(0.9)', sitter),
    ),
    field(260, 'NAME', name),
    field(356, 'NUMBER', number),
    field(452, 'COUNTRY', country),
    field(548, 'EXPIRES', expiry),
    words(
      130,
      676,
      26,
      '#B4232C',
      'FICTIONAL SAMPLE · NOT VALID FOR DRIVING OR IDENTITY',
    ),
  );
}
