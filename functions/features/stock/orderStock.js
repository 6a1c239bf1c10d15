import { changeStock } from './changeStock.js';
import { reopenCampaign, transferSlashUnitToOrder } from './slashUnit.js';

export function getFlashPurchasePath(flashSaleId, profileId) {
  return `flashPurchases/${flashSaleId}_${profileId}`;
}

export function getProductPaths(lines) {
  return lines.map(({ productId }) => `products/${productId}`);
}

function addFlashUnits(transaction, { flashSaleId }, profileId, qty) {
  if (!flashSaleId) return;
  transaction.increment(`flashSales/${flashSaleId}`, { qtySold: qty });
  transaction.increment(getFlashPurchasePath(flashSaleId, profileId), { qty });
}

/** Holds the stock, flash units and slash campaigns of a new `order`. */
export async function holdOrderStock(transaction, order) {
  for (const line of order.lines) {
    if (line.slashId) transferSlashUnitToOrder(transaction, line.slashId, order.id);
    else await changeStock(transaction, line, { reserved: line.qty });
    addFlashUnits(transaction, line, order.profileId, line.qty);
  }
}

/** Takes the held units of a confirmed `order` out of stock. */
export async function takeOrderStock(transaction, order) {
  await transaction.getAll(getProductPaths(order.lines));
  for (const line of order.lines) {
    const { qty } = line;
    await changeStock(transaction, line, { stock: -qty, reserved: -qty, soldCount: qty });
  }
}

/**
 * Releases the stock of `parcel`. Call it with the parcel as it was before cancellation.
 * With `restock` false, the goods are lost and stay out of stock.
 */
export async function releaseParcelStock(transaction, parcel, { restock }) {
  await transaction.getAll(getProductPaths(parcel.lines));
  for (const line of parcel.lines) {
    const { qty } = line;
    const takenDelta = { stock: restock ? qty : 0, soldCount: -qty };
    await changeStock(
      transaction,
      line,
      parcel.status === 'placed' ? { reserved: -qty } : takenDelta,
    );
    addFlashUnits(transaction, line, parcel.profileId, -qty);
    if (line.slashId) await reopenCampaign(transaction, line.slashId, { isUnitInStock: restock });
  }
}
