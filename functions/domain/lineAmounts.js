import { getPercentage, scaleAmount, splitAmount } from './money.js';
import { getLineValue } from './quote.js';

function splitByLine(amount, lines, getWeight) {
  const weights = lines.map(getWeight);
  // Lines slashed to 0 still share their parcel's delivery fee.
  const hasWeight = weights.some((weight) => weight > 0);
  const shares = splitAmount(amount, hasWeight ? weights : weights.map(() => 1));
  return new Map(lines.map((line, index) => [line.id, shares[index]]));
}

/**
 * Fixes what each line of `quote` costs the buyer and earns the seller. Returns a Map by line id:
 * - `paidAmount`: price, less its voucher share, plus its delivery share
 * - `paidGoodsAmount`: the same without delivery; the base of a commission
 * - `sellerAmount`: the seller's own price plus the delivery share
 * - `platformFee`: deducted from `sellerAmount` when the return window closes
 */
export function allocateLineAmounts(quote, platformFeePercent) {
  const deliveryShares = new Map(
    quote.parcels.flatMap((parcel) => [
      ...splitByLine(parcel.deliveryFee, parcel.lines, getLineValue),
    ]),
  );
  const goodsDiscounts = splitByLine(quote.discountParts.goods, quote.lines, getLineValue);
  const deliveryDiscounts = splitByLine(quote.discountParts.delivery, quote.lines, (line) =>
    deliveryShares.get(line.id),
  );

  return new Map(
    quote.lines.map((line) => {
      const deliveryShare = deliveryShares.get(line.id);
      const paidGoodsAmount = getLineValue(line) - goodsDiscounts.get(line.id);
      const sellerGoodsAmount = line.sellerUnitPrice * line.qty;
      const amounts = {
        paidAmount: paidGoodsAmount + deliveryShare - deliveryDiscounts.get(line.id),
        paidGoodsAmount,
        sellerAmount: sellerGoodsAmount + deliveryShare,
        platformFee: getPercentage(sellerGoodsAmount, platformFeePercent),
      };
      return [line.id, amounts];
    }),
  );
}

/**
 * Returns the part of `line[field]` that returning `qty` more units reverses.
 * Rounding is cumulative, so the parts add up to `line[field]` once every unit is back.
 */
export function getReturnAmount(line, field, qty) {
  const reversedBefore = scaleAmount(line[field], line.returnedQty, line.qty);
  return scaleAmount(line[field], line.returnedQty + qty, line.qty) - reversedBefore;
}

/** Returns the part of `line[field]` that belongs to the units not returned. */
export function getKeptAmount(line, field) {
  return getReturnAmount(line, field, line.qty - line.returnedQty);
}
