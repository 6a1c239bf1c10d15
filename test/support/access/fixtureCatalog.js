import { uploadPhoto } from '../photos.js';
import { PRIVATE_VALUES } from './fixtureAccounts.js';

export async function createFixtureCatalog(shop, { seller, otherSeller, operator }) {
  const listingPhotoUrl = await uploadPhoto(shop, seller);
  const [product, costlyProduct, dealProduct, hiddenProduct, otherProduct] = await Promise.all([
    shop.createProduct(seller, { images: [listingPhotoUrl] }),
    shop.createProduct(seller, { title: 'Solar fridge', retailPrice: 400_000 }),
    shop.createProduct(seller, { title: 'Blender', retailPrice: 100_000 }),
    shop.createProduct(seller, { title: 'Watch', sku: PRIVATE_VALUES.hiddenListingSku }),
    shop.createProduct(otherSeller, { title: 'Radio' }),
  ]);
  await shop.call(operator, 'moderateListing', {
    productId: hiddenProduct.id,
    isHidden: true,
    reason: PRIVATE_VALUES.moderationNote,
  });
  const category = { name: 'Books', nameSw: 'Vitabu' };
  const { categoryId } = await shop.call(operator, 'saveCategory', category);
  return {
    product,
    costlyProduct,
    dealProduct,
    hiddenProduct,
    otherProduct,
    categoryId,
    listingPhotoUrl,
  };
}

export async function createFixtureDeals(shop, { owner, friend, operator }, { dealProduct }) {
  const unlistedTerms = { code: PRIVATE_VALUES.unlistedVoucherCode, listed: false };
  const [flashSale, voucher, unlistedVoucher] = await Promise.all([
    shop.createFlashSale(dealProduct, { operator }),
    shop.createVoucher({ operator, repeatDaily: true }),
    shop.createVoucher({ operator, ...unlistedTerms }),
    shop.createSlashRule(dealProduct, { operator }),
  ]);
  const newCampaign = await shop.createCampaign(owner, dealProduct);
  const campaign = await shop.cutCampaign(newCampaign, [friend]);
  return { flashSale, voucher, unlistedVoucher, campaign };
}
