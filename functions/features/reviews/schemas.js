import { MAX_REVIEW_LENGTH, MAX_STARS } from '@fyeka/domain/reviews';
import { z } from 'zod';
import { createTextSchema, idSchema, lineIdSchema } from '../../core/schemas.js';

export const submitReviewSchema = z.strictObject({
  parcelId: idSchema,
  lineId: lineIdSchema,
  stars: z.int().min(1).max(MAX_STARS),
  text: createTextSchema(MAX_REVIEW_LENGTH).default(''),
});
