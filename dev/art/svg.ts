type Attributes = Record<string, string | number>;

/** An offset from 0 to 1, a colour and its opacity. */
export type Stop = [offset: number, colour: string, opacity?: number];

export function tag(name: string, attributes: Attributes, ...inner: string[]) {
  const written = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${written}>${inner.join('')}</${name}>`;
}

export const picture = (width: number, height: number, ...inner: string[]) =>
  tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: `0 0 ${width} ${height}`,
    },
    ...inner,
  );

export const shape = (d: string, fill: string, opacity = 1) =>
  tag('path', { d, fill, 'fill-opacity': opacity });

export const line = (d: string, stroke: string, width: number, opacity = 1) =>
  tag('path', {
    d,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  opacity = 1,
  rx = 0,
) => tag('rect', { x, y, width, height, rx, fill, 'fill-opacity': opacity });

export const oval = (
  cx: number,
  cy: number,
  rx: number,
  ry: number,
  fill: string,
  opacity = 1,
) => tag('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });

export const disc = (
  x: number,
  y: number,
  r: number,
  fill: string,
  opacity = 1,
) => oval(x, y, r, r, fill, opacity);

/** The path of a circle, to stroke with `line`. */
export const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const moved = (transform: string, ...inner: string[]) =>
  tag('g', { transform }, ...inner);

export const mirrored = (...half: string[]) =>
  half.join('') + moved('scale(-1 1)', ...half);

export const clipped = (id: string, d: string, ...inner: string[]) =>
  tag('clipPath', { id }, tag('path', { d })) +
  tag('g', { 'clip-path': `url(#${id})` }, ...inner);

const stop = ([offset, colour, opacity = 1]: Stop) =>
  tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity });

/** Gradients span the shape that they fill. */
export const fadeY = (id: string, ...stops: Stop[]) =>
  tag('linearGradient', { id, x2: 0, y2: 1 }, ...stops.map(stop));

export const fadeX = (id: string, ...stops: Stop[]) =>
  tag('linearGradient', { id }, ...stops.map(stop));

/** A soft spot, far cheaper to rasterise than a blur. */
export const glow = (id: string, colour: string) =>
  tag(
    'radialGradient',
    { id },
    stop([0, colour]),
    stop([0.35, colour, 0.68]),
    stop([0.7, colour, 0.2]),
    stop([1, colour, 0]),
  );

/** Blends two six-digit hex colours. */
export function mix(from: string, to: string, share: number) {
  const channels = [1, 3, 5].map(at => {
    const read = (hex: string) => parseInt(hex.slice(at, at + 2), 16);
    const value = Math.round(read(from) + (read(to) - read(from)) * share);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
