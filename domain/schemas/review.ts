import Joi from 'joi';
import type { Review } from '../records/messages';
import { MOST_STARS } from '../reviews';
import { noteField } from './fields';

export type ReviewForm = Pick<Review, 'stars' | 'comment'>;

export const reviewForm = Joi.object<ReviewForm>({
  stars: Joi.number()
    .integer()
    .max(MOST_STARS)
    .custom((stars: number, helpers) =>
      stars > 0 ? stars : helpers.error('review.unrated'),
    ),
  comment: noteField.allow(''),
});
