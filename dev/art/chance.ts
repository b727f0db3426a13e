/** A fixed number in [0, 1) for any three numbers. */
export function noise(a: number, b = 0, c = 0) {
  const wave = Math.sin(a * 12.9898 + b * 78.233 + c * 37.719 + 1) * 43758.5453;
  return wave - Math.floor(wave);
}

export type Dice = (low: number, high: number) => number;

/** The same seed always rolls the same numbers. */
export function dice(seed: number): Dice {
  let rolls = 0;
  return (low, high) => low + (high - low) * noise(seed, rolls++);
}

/** A remainder that is never negative. */
export const wrap = (value: number, size: number) =>
  ((value % size) + size) % size;

export const nth = <Item>(items: readonly Item[], index: number) =>
  items[wrap(Math.floor(index), items.length)] as Item;
