import { Reconciliation } from './Reconciliation.js';

const getVariantField = (variantId) => `variants.${variantId}.reserved`;

/** Checks each product's and variant's `reserved` against unpaid orders and live slash campaigns. */
export async function auditStock({ db, scanDocuments }) {
  const stock = new Reconciliation();
  function addHold({ productId, variantId }, qty) {
    stock.addExpected(`products/${productId}`, 'reserved', qty);
    if (variantId) stock.addExpected(`products/${productId}`, getVariantField(variantId), qty);
  }

  const unpaidParcels = db.collection('parcels').where('status', '==', 'placed');
  for await (const { lines = [] } of scanDocuments(unpaidParcels)) {
    for (const line of lines) addHold(line, line.qty);
  }
  const liveCampaigns = db.collection('slashCampaigns').where('holdsUnit', '==', true);
  for await (const campaign of scanDocuments(liveCampaigns)) addHold(campaign, 1);

  const products = db.collection('products').select('reserved', 'variants');
  for await (const { id, reserved = 0, variants = [] } of scanDocuments(products)) {
    if (reserved !== 0) stock.addActual(`products/${id}`, 'reserved', reserved);
    for (const variant of variants) {
      if (variant.reserved === 0) continue;
      stock.addActual(`products/${id}`, getVariantField(variant.id), variant.reserved);
    }
  }
  return stock.listFindings('stock');
}
