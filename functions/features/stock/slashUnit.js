import { getPurchaseDeadline } from '@fyeka/domain/slash';
import { findStockHolder } from '@fyeka/domain/stock';
import { changeStock } from './changeStock.js';

/** Reserves one unit and one of the rule's quota for a new `campaign`. */
export async function holdSlashUnit(transaction, campaign) {
  await changeStock(transaction, campaign, { reserved: 1 });
  transaction.increment(`slashRules/${campaign.productId}`, { quotaUsed: 1 });
}

/** Releases the unit and the quota of a `campaign` that lapsed or was cancelled. */
export async function releaseSlashUnit(transaction, campaign) {
  await changeStock(transaction, campaign, { reserved: -1 });
  transaction.increment(`slashRules/${campaign.productId}`, { quotaUsed: -1 });
  transaction.update(`slashCampaigns/${campaign.id}`, { holdsUnit: false });
}

/** Passes a campaign's unit to an order; the product's `reserved` count stays the same. */
export function transferSlashUnitToOrder(transaction, slashId, orderId) {
  transaction.update(`slashCampaigns/${slashId}`, {
    status: 'purchased',
    holdsUnit: false,
    orderId,
  });
}

/** Frees the campaign of a cancelled line. It holds the unit again if it can still be bought. */
export async function reopenCampaign(transaction, slashId, { isUnitInStock }) {
  const path = `slashCampaigns/${slashId}`;
  const campaign = await transaction.get(path);
  const product = await transaction.get(`products/${campaign.productId}`);
  // The seller may have changed the variants since the unit was sold.
  const canHoldUnit = isUnitInStock && findStockHolder(product, campaign.variantId) !== null;
  const holdsUnit = canHoldUnit && transaction.now < getPurchaseDeadline(campaign);
  const status = campaign.currentPrice === campaign.floorPrice ? 'completed' : 'expired';
  transaction.update(path, { status, holdsUnit, orderId: null });
  if (holdsUnit) await changeStock(transaction, campaign, { reserved: 1 });
  else transaction.increment(`slashRules/${campaign.productId}`, { quotaUsed: -1 });
}
