/** Saves a rule for `product`: 4 helpers, a quota of 10 and a floor of 60% of its price by default. */
export async function createSlashRule(shop, product, { operator, ...fields } = {}) {
  await shop.call(operator ?? (await shop.createOperator()), 'saveSlashRule', {
    productId: product.id,
    floorPrice: Math.round(product.retailPrice * 0.6),
    helpersNeeded: 4,
    quota: 10,
    ...fields,
  });
  return shop.getDocument(`slashRules/${product.id}`);
}

/** Starts a campaign of `owner`, saving the default rule first if `product` has none. */
export async function createCampaign(shop, owner, product, fields) {
  if (!(await shop.getDocument(`slashRules/${product.id}`))) await createSlashRule(shop, product);
  const { campaignId } = await shop.call(owner, 'startSlash', { productId: product.id, ...fields });
  return shop.getDocument(`slashCampaigns/${campaignId}`);
}

/** Has each of `helpers` cut `campaign`, and returns the campaign. */
export async function cutCampaign(shop, campaign, helpers) {
  for (const helper of helpers) await shop.call(helper, 'slash', { campaignId: campaign.id });
  return shop.getDocument(`slashCampaigns/${campaign.id}`);
}

export async function createCompletedCampaign(shop, owner, product, fields) {
  const campaign = await createCampaign(shop, owner, product, fields);
  return cutCampaign(shop, campaign, await shop.createShoppers(campaign.helpersNeeded));
}
