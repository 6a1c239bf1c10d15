import { sumBy } from './collections.js';
import { getKeptAmount } from './lineAmounts.js';

export function canReleaseFunds({ fundsStatus, openReturnCount, returnDeadline }, now) {
  return fundsStatus === 'pending' && openReturnCount === 0 && now >= returnDeadline;
}

/**
 * Returns what a delivered `parcel` has in the store's pending balance, and the fee on the goods
 * kept. The seller keeps a cash parcel's cash, so after a return `pendingAmount` can be negative.
 */
export function getReleaseAmounts({ lines, isCash, total }) {
  const sumKeptAmounts = (field) => sumBy(lines, (line) => getKeptAmount(line, field));
  return {
    pendingAmount: sumKeptAmounts('sellerAmount') - (isCash ? total : 0),
    platformFee: sumKeptAmounts('platformFee'),
  };
}
