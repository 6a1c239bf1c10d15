import { MAX_CANCELLATIONS_PER_DAY } from '@fyeka/domain/limits';
import { DAY_MS } from '@fyeka/domain/time';

/**
 * Bounds a loop of ordering and cancelling, which sends PIN prompts to any number and alerts to a
 * seller. A cancellation is never refused: it is counted, and the next order is refused.
 */
export function getCancellationLimit(profileId) {
  return {
    key: `cancellations:${profileId}`,
    limit: MAX_CANCELLATIONS_PER_DAY,
    windowMs: DAY_MS,
    reason: 'tooManyCancellations',
  };
}
