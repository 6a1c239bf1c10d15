import { sumBy } from './collections.js';
import { getMinimumQty } from './pricing.js';
import { getAvailableStock } from './stock.js';

function getProblemFixQty(line, product, productQty) {
  const { reason, availableQty, minQty } = line.problem;
  if (reason === 'notEnoughStock') return availableQty;
  if (reason === 'slashSingleUnit') return 1;
  if (reason !== 'belowMinimumQty') return 0;
  const requiredQty = line.qty + minQty - productQty;
  return requiredQty <= getAvailableStock(product, line.variantId) ? requiredQty : 0;
}

function getFlashAdvice(line, product, productQty) {
  const allowance = line.exceededFlashAllowance;
  if (allowance === 0) return { kind: 'flashUsedUp', suggestedQty: null };
  const keepsMinimum = productQty - line.qty + allowance >= getMinimumQty(product);
  return { kind: 'flashAllowance', allowance, suggestedQty: keepsMinimum ? allowance : null };
}

function findTierAdvice(line, product, productQty) {
  const { minQty, unitPrice, missingQty } = line.nextTier;
  const suggestedQty = line.qty + missingQty;
  // At a wholesale price, a tier that would more than double `productQty` is not suggested.
  const isRelevant = line.priceSource === 'retail' || missingQty <= productQty;
  const isInStock = suggestedQty <= getAvailableStock(product, line.variantId);
  return isRelevant && isInStock ? { kind: 'nextTier', minQty, unitPrice, suggestedQty } : null;
}

/**
 * Returns the advice for `line`, one of the priced `lines`, or null. `suggestedQty`
 * is the quantity that acts on it: 0 removes the line, and null means that none does.
 */
export function findLineAdvice(line, lines, product) {
  const productLines = lines.filter(
    (other) => other.productId === line.productId && !other.slashId,
  );
  const productQty = sumBy(productLines, (other) => other.qty);

  if (line.problem) {
    return { kind: 'problem', suggestedQty: getProblemFixQty(line, product, productQty) };
  }
  if (line.exceededFlashAllowance !== null) return getFlashAdvice(line, product, productQty);
  // Variants share a tier, so only the product's last line carries the hint.
  const hasTierHint = line.nextTier && line === productLines.at(-1);
  return hasTierHint ? findTierAdvice(line, product, productQty) : null;
}
