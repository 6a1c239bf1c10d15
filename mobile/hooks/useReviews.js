import { describeReviews, submitReview } from '../lib/reviews';
import { useAction } from './useAction';
import { usePagedList } from './usePagedList';

export const useReviews = (productId, stars) => usePagedList(describeReviews(productId, stars));
export const useSubmitReview = () =>
  useAction(submitReview, { invalidates: [['reviews'], ['products']] });
