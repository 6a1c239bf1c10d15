import { getLineId, mergeLines, priceLines } from './cartLines.js';
import { indexById, sumBy } from './collections.js';
import { getLineValue } from './quote.js';
import { getAvailableStock } from './stock.js';

/** A slashed unit is bought again as a regular one, on the regular line if the order had one. */
function mergeOrderLines(orderLines) {
  const regularLines = orderLines.map((line) => ({ ...line, slashId: null }));
  return mergeLines(regularLines).map((mergedLine) => {
    const sources = regularLines.filter((line) => getLineId(line) === mergedLine.id);
    const source = sources.find(({ priceSource }) => priceSource !== 'slash') ?? sources[0];
    return { ...source, ...mergedLine };
  });
}

function limitToStock(line, catalog) {
  const product = catalog.products[line.productId];
  const availableQty = product ? getAvailableStock(product, line.variantId) : 0;
  return { ...line, qty: Math.min(line.qty, availableQty) };
}

/**
 * Returns the `lines` of a past order that can be bought now, their `subtotal`, and the `changes`:
 * a `{ previous, current }` pair for each line whose price, quantity or availability differs.
 */
export function planReorder({ orderLines, catalog, buyerId, now }) {
  const previousLines = mergeOrderLines(orderLines);
  const limitedLines = previousLines.map((line) => limitToStock(line, catalog));
  const pricedLines = priceLines({ lines: limitedLines, catalog, buyerId, now });

  const changes = previousLines
    .map((previous, index) => ({ previous, current: pricedLines[index] }))
    .filter(
      ({ previous, current }) =>
        current.problem || current.qty !== previous.qty || current.unitPrice !== previous.unitPrice,
    );
  const lines = pricedLines.filter(({ problem }) => !problem);
  return { lines, changes, subtotal: sumBy(lines, getLineValue) };
}

/** Returns what `cartLines` lack of `lines`, so that ordering again twice does not double the cart. */
export function listMissingLines(lines, cartLines) {
  const cartLinesById = indexById(cartLines);
  return lines
    .map((line) => ({ ...line, qty: line.qty - (cartLinesById[line.id]?.qty ?? 0) }))
    .filter(({ qty }) => qty > 0);
}
