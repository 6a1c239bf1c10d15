import { createTestShop } from './shop.js';

/** Returns a shop with an operator, a buyer and one product, for tests of deals on that product. */
export async function createDealShop(productFields) {
  const shop = createTestShop();
  const [seller, buyer, operator] = await Promise.all([
    shop.createSeller(),
    shop.createShopper(),
    shop.createOperator(),
  ]);
  const product = await shop.createProduct(seller, productFields);

  function editListing(changes) {
    const { id, title, description, categoryId, images, retailPrice, wholesaleTiers } = product;
    const listing = { title, description, categoryId, images, retailPrice, wholesaleTiers };
    return shop.call(seller, 'saveListing', { productId: id, ...listing, ...changes });
  }

  return {
    shop,
    seller,
    buyer,
    operator,
    product,
    editListing,
    buildLines: (qty) => [{ productId: product.id, qty }],
    createSale: (fields) => shop.createFlashSale(product, { operator, ...fields }),
    createVoucher: (fields) => shop.createVoucher({ operator, ...fields }),
  };
}
