import { carOf } from './carRow';
import { london } from './london';
import { paris } from './paris';
import { sanFrancisco } from './sanFrancisco';
import { tokyo } from './tokyo';

export const cities = [
  {
    name: 'San Francisco',
    country: 'US',
    currency: 'USD',
    timezone: 'America/Los_Angeles',
    lat: 37.7749,
    lng: -122.4194,
    rows: sanFrancisco,
  },
  {
    name: 'Paris',
    country: 'FR',
    currency: 'EUR',
    timezone: 'Europe/Paris',
    lat: 48.8566,
    lng: 2.3522,
    rows: paris,
  },
  {
    name: 'London',
    country: 'GB',
    currency: 'GBP',
    timezone: 'Europe/London',
    lat: 51.5074,
    lng: -0.1278,
    rows: london,
  },
  {
    name: 'Tokyo',
    country: 'JP',
    currency: 'JPY',
    timezone: 'Asia/Tokyo',
    lat: 35.6895,
    lng: 139.6917,
    rows: tokyo,
  },
];

export const demoCars = cities.flatMap(({ rows, currency }) =>
  rows.map(row => carOf(row, currency)),
);
