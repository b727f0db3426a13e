import type { Point } from '../geo';
import type { Language } from '../records/people';
import type { Call } from './call';

/** A town or city of the bundled list. */
export type ListedPlace = Point & {
  name: string;
  /** Empty where the country has none. */
  region: string;
  /** ISO 3166 alpha-2. */
  country: string;
  countryName: string;
  timezone: string;
};

export type SearchCalls = {
  /** By any common name, with or without its region or country; likeliest first. */
  'places.find': Call<{ text: string; language: Language }, ListedPlace[]>;
  'places.nearest': Call<Point, Pick<ListedPlace, 'name' | 'country'>>;
};

export type SearchRefusal = never;
