import { brotliDecompressSync } from 'node:zlib';
import { once, orderBy } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import type { ListedPlace } from '@domain/api/search';
import { distanceKm, type Point } from '@domain/geo';
import { foldName, type CityRow } from './city';
import packed from './packedCities.json';

const MOST_MATCHES = 8;

const cities = once(() => {
  const bytes = Buffer.from(packed.brotliBase64, 'base64');
  const rows: CityRow[] = JSON.parse(brotliDecompressSync(bytes).toString());
  return rows.map(
    ([
      name,
      region,
      regionCode,
      country,
      lat,
      lng,
      timezone,
      people,
      names,
    ]) => ({
      place: { name, region, country, lat, lng, timezone },
      regionCode,
      people,
      names,
    }),
  );
});

type City = ReturnType<typeof cities>[number];

/** How surely the text means this city. Its own name is the first of its names. */
function fit({ names }: City, text: string) {
  if (!names.includes(text)) {
    return 0;
  }
  const ownName = names.slice(1, names.indexOf('|', 1));
  const weights = [
    [ownName === text, 30],
    [names.includes(`|${text}|`), 3],
    [ownName.startsWith(text), 1],
    [ownName.includes(` ${text}`), 0.2],
    [names.includes(`|${text}`), 0.03],
  ] as const;
  return weights.find(([holds]) => holds)?.[1] ?? 0;
}

const likeliest = (text: string) =>
  orderBy(
    cities()
      .map(city => ({ city, odds: fit(city, text) * city.people }))
      .filter(({ odds }) => odds > 0),
    ['odds'],
    ['desc'],
  ).map(({ city }) => city);

export function findPlaces({
  text,
  language,
}: InputOf<'places.find'>): ListedPlace[] {
  const [long, short] = (['long', 'short'] as const).map(
    style => new Intl.DisplayNames(language, { type: 'region', style }),
  );
  const nameOf = (country: string) => long?.of(country) ?? country;
  function liesIn({ place, regionCode }: City, words: string[]) {
    const { region, country } = place;
    const around = foldName(
      [region, regionCode, country, nameOf(country), short?.of(country)].join(),
    );
    return words.every(word => ` ${around}`.includes(` ${word}`));
  }

  // Words that are no part of a name may say where it is: `paris texas`.
  const words = foldName(text).split(' ').filter(Boolean);
  for (let length = words.length; length > 0; length--) {
    const where = words.slice(length);
    const matches = likeliest(words.slice(0, length).join(' ')).filter(
      city => where.length === 0 || liesIn(city, where),
    );
    if (matches.length > 0) {
      return matches
        .slice(0, MOST_MATCHES)
        .map(({ place }) => ({ ...place, countryName: nameOf(place.country) }));
    }
  }
  return [];
}

export function nearestPlace(point: Point) {
  const { name, country } = cities()
    .map(({ place }) => ({ place, km: distanceKm(point, place) }))
    .reduce((nearest, each) => (each.km < nearest.km ? each : nearest)).place;
  return { name, country };
}
