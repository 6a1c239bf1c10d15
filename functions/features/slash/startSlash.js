import { MAX_CAMPAIGN_STARTS_PER_DAY, SLASH_DURATION_MS } from '@fyeka/domain/slash';
import { getCampaignTerms, getOfferStatus } from '@fyeka/domain/slashRule';
import { findPurchaseBlocker, findVariant, getAvailableStock } from '@fyeka/domain/stock';
import { getFirstName } from '@fyeka/domain/text';
import { DAY_MS } from '@fyeka/domain/time';
import { generateId } from '../../core/ids.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { holdSlashUnit } from '../stock/slashUnit.js';
import { checkCampaignLimits } from './campaignLimits.js';
import { checkSlashIsEnabled } from './checkSlashIsEnabled.js';
import { reserveSlashCode } from './slashCodes.js';

function checkOfferIsOpen(product, rule, variantId) {
  const status = getOfferStatus(product, rule);
  if (status === 'quotaUsed') throw createRefusal('slashQuotaUsed');
  if (getAvailableStock(product, variantId) <= 0) throw createRefusal('soldOut');
  if (status !== 'open') throw createRefusal('slashNotOffered');
}

async function createCampaign(transaction, { productId, variantId }, startLimit) {
  const { caller, now } = transaction.context;
  const [product, rule] = await transaction.getAll([
    `products/${productId}`,
    `slashRules/${productId}`,
  ]);
  const store = product && (await transaction.get(`stores/${product.storeId}`));
  const blocker = findPurchaseBlocker({ product, store, variantId, buyerId: caller.id });
  if (blocker) throw createRefusal(blocker);
  await checkCampaignLimits(transaction, productId);
  checkOfferIsOpen(product, rule, variantId);
  await consumeRateLimit(transaction, startLimit);

  const campaignId = generateId();
  const campaign = transaction.create(`slashCampaigns/${campaignId}`, {
    code: await reserveSlashCode(transaction, campaignId),
    profileId: caller.id,
    firstName: getFirstName(caller.name),
    productId,
    variantId,
    title: product.title,
    variantName: findVariant(product, variantId)?.name ?? null,
    image: product.images[0] ?? null,
    categoryId: product.categoryId,
    ...getCampaignTerms(product, rule),
    status: 'active',
    holdsUnit: true,
    orderId: null,
    createdAt: now,
    expiresAt: now + SLASH_DURATION_MS,
  });
  await holdSlashUnit(transaction, campaign);
  return { campaignId };
}

export function startSlash(context, { productId, variantId = null }) {
  checkSlashIsEnabled(context);
  if (!context.caller.phone) throw createRefusal('slashNeedsPhone');
  const startLimit = {
    key: `slashStarts:${context.caller.phone}`,
    limit: MAX_CAMPAIGN_STARTS_PER_DAY,
    windowMs: DAY_MS,
    reason: 'tooManySlashStarts',
  };
  return runTransaction(
    context,
    (transaction) => createCampaign(transaction, { productId, variantId }, startLimit),
    { queueKeys: [startLimit.key, `products/${productId}`] },
  );
}
