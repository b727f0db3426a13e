import { deburr } from 'es-toolkit';

/** One row of the bundled list. Its names are folded, each between two bars. */
export type CityRow = [
  name: string,
  region: string,
  regionCode: string,
  country: string,
  lat: number,
  lng: number,
  timezone: string,
  population: number,
  names: string,
];

/** Leaves only what tells names apart: `St. Étienne` is `saint etienne`. */
export const foldName = (name: string) =>
  deburr(name.normalize('NFKC').toLowerCase())
    .replace(/['’ʻʼ]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/^st /, 'saint ');
