import { MAX_REVIEW_LENGTH, MAX_STARS } from '@fyeka/domain/reviews';
import { z } from 'zod';
import { createTextSchema, idSchema, lineIdSchema } from '../../core/schemas.js';
import { submitReview } from './submitReview.js';

const submitReviewSchema = z.strictObject({
  parcelId: idSchema,
  lineId: lineIdSchema,
  stars: z.int().min(1).max(MAX_STARS),
  text: createTextSchema(MAX_REVIEW_LENGTH).default(''),
});

export const callables = {
  submitReview: { roles: ['shopper'], schema: submitReviewSchema, run: submitReview },
};
