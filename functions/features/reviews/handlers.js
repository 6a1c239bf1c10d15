import { submitReviewSchema } from './schemas.js';
import { submitReview } from './submitReview.js';

export const callables = {
  submitReview: { roles: ['shopper'], schema: submitReviewSchema, run: submitReview },
};
