import type { Point } from '@domain/geo';
import { carOf, type DemoCar } from './carRow';
import { london } from './london';
import { paris } from './paris';
import { sanFrancisco } from './sanFrancisco';
import { tokyo } from './tokyo';

export type DemoCity = Point & {
  name: string;
  country: string;
  currency: string;
  timezone: string;
  cars: DemoCar[];
};

export const cities: DemoCity[] = [
  {
    name: 'San Francisco',
    country: 'US',
    currency: 'USD',
    timezone: 'America/Los_Angeles',
    lat: 37.7749,
    lng: -122.4194,
    cars: sanFrancisco.map(carOf),
  },
  {
    name: 'Paris',
    country: 'FR',
    currency: 'EUR',
    timezone: 'Europe/Paris',
    lat: 48.8566,
    lng: 2.3522,
    cars: paris.map(carOf),
  },
  {
    name: 'London',
    country: 'GB',
    currency: 'GBP',
    timezone: 'Europe/London',
    lat: 51.5074,
    lng: -0.1278,
    cars: london.map(carOf),
  },
  {
    name: 'Tokyo',
    country: 'JP',
    currency: 'JPY',
    timezone: 'Asia/Tokyo',
    lat: 35.6895,
    lng: 139.6917,
    cars: tokyo.map(carOf),
  },
];
