import Joi from 'joi';
import type { SearchCalls } from '@domain/api/search';
import { limits } from '@domain/limits';
import { languages } from '@domain/records/people';
import { lineField, pointFields } from '@domain/schemas/fields';
import type { Actions } from '../core/action';
import { findPlaces, nearestPlace } from './places';

// The list is public, so a keystroke pays for no look-up of its user.
export const searchActions: Actions<keyof SearchCalls> = {
  'places.find': {
    access: 'anyone',
    input: {
      text: lineField.max(limits.name),
      language: Joi.valid(...languages),
    },
    run: async (_, input) => findPlaces(input),
  },
  'places.nearest': {
    access: 'anyone',
    input: pointFields,
    run: async (_, point) => nearestPlace(point),
  },
};
