import { formatMoney } from '@fyeka/domain/money';
import { findLiveFlashWindow, getMinimumQty, getStartingPrice } from '@fyeka/domain/pricing';
import { getCampaignPhase, getNextCutAmount } from '@fyeka/domain/slash';
import { getDocument } from '../../core/documents.js';

/**
 * Plain text, which the page escapes.
 * @typedef {object} LinkPreview
 * @property {string} title
 * @property {string} description
 * @property {number} [price]
 * @property {string | null} [image] A stored photo URL.
 * @property {string} [slashCode]
 */

async function findListedProduct(db, productId) {
  const product = await getDocument(db, `products/${productId}`);
  if (!product?.active) return null;
  const store = await getDocument(db, `stores/${product.storeId}`);
  return store.status === 'active' ? product : null;
}

async function loadProductPreview({ db, now }, productId, texts) {
  const product = await findListedProduct(db, productId);
  if (!product) return null;
  const flashWindow = findLiveFlashWindow(product, now);
  const sale = flashWindow && (await getDocument(db, `flashSales/${flashWindow.id}`));
  const qty = getMinimumQty(product);
  return {
    title: product.title,
    description: qty > 1 ? texts.describeWholesale(qty) : texts.productDescription,
    price: getStartingPrice(product, sale).unitPrice,
    image: product.images[0],
  };
}

async function loadSlashPreview({ db, now }, campaignId, texts) {
  const campaign = await getDocument(db, `slashCampaigns/${campaignId}`);
  if (!campaign || !(await findListedProduct(db, campaign.productId))) return null;
  const preview = { title: campaign.title, price: campaign.currentPrice, image: campaign.image };
  if (getCampaignPhase(campaign, now) !== 'active') {
    return { ...preview, description: texts.slashEnded };
  }
  const description = texts.describeSlash({
    firstName: campaign.firstName,
    cutAmount: formatMoney(getNextCutAmount(campaign)),
    floorPrice: formatMoney(campaign.floorPrice),
  });
  return { ...preview, description, slashCode: campaign.code };
}

/** @returns {Promise<LinkPreview | null>} Null if `target` is missing or not public. */
export async function loadLinkPreview({ db, services }, target, texts) {
  if (target.kind === 'join') return texts.join;
  const loadPreview = target.kind === 'slash' ? loadSlashPreview : loadProductPreview;
  return loadPreview({ db, now: services.clock.getTime() }, target.id, texts);
}
