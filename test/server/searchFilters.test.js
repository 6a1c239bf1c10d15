import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEARCH_SORTS } from '@fyeka/domain/search';
import { createEntry } from '../../functions/features/search/SearchCatalog.js';
import { buildCatalog, buildProduct, runQuery } from '../support/searchCatalog.js';

const wholesaleTiers = [{ minQty: 10, unitPrice: 4000 }];
const catalog = buildCatalog(
  [
    { id: 'cheap', retailPrice: 1000, ratingAvg: 3.2, ratingCount: 5, createdAt: 2 },
    {
      id: 'tiered',
      wholesaleTiers,
      categoryId: 'fashion',
      ratingAvg: 4.8,
      ratingCount: 9,
      createdAt: 4,
    },
    {
      id: 'bulk',
      retailPrice: 9000,
      wholesaleTiers,
      wholesaleOnly: true,
      soldCount: 50,
      createdAt: 1,
    },
    {
      id: 'soldOut',
      retailPrice: 8000,
      categoryId: 'fashion_shoes',
      stock: 0,
      soldCount: 900,
      ratingAvg: 4,
      ratingCount: 1,
      createdAt: 3,
    },
  ].map(buildProduct),
);

const CASES = [
  ['a category includes its subcategories', { categoryId: 'fashion' }, ['tiered', 'soldOut']],
  ['a subcategory excludes its parent', { categoryId: 'fashion_shoes' }, ['soldOut']],
  ['a store filter excludes other stores', { storeId: 'other' }, []],
  ['a price range includes both ends', { minPrice: 5000, maxPrice: 8000 }, ['tiered', 'soldOut']],
  [
    'a wholesale-only product has its first tier as its price',
    { minPrice: 4000, maxPrice: 4000 },
    ['bulk'],
  ],
  ['a maximum price of 0 matches nothing', { maxPrice: 0 }, []],
  ['a minimum rating includes its own value', { minRating: 4 }, ['tiered', 'soldOut']],
  ['retail excludes wholesale-only products', { mode: 'retail' }, ['tiered', 'cheap', 'soldOut']],
  ['wholesale needs a tier', { mode: 'wholesale' }, ['bulk', 'tiered']],
  [
    'the default order is popular first and sold out last',
    {},
    ['bulk', 'tiered', 'cheap', 'soldOut'],
  ],
  ['priceAsc is cheapest first', { sort: 'priceAsc' }, ['cheap', 'bulk', 'tiered', 'soldOut']],
  ['priceDesc is cheapest last', { sort: 'priceDesc' }, ['soldOut', 'tiered', 'bulk', 'cheap']],
  ['rating is best first', { sort: 'rating' }, ['tiered', 'soldOut', 'cheap', 'bulk']],
  ['newest is latest first', { sort: 'newest' }, ['tiered', 'soldOut', 'cheap', 'bulk']],
];

for (const [description, input, expectedIds] of CASES) {
  test(description, async () => {
    assert.deepEqual((await runQuery(catalog, input)).ids, expectedIds);
  });
}

test('similar products are in stock, in the same category, and ranked by shared words', async () => {
  const products = [
    { id: 'source', title: 'Solar radio with torch' },
    { id: 'unrelated', title: 'Laptop', soldCount: 500 },
    { id: 'related', title: 'Pocket radio' },
    { id: 'soldOut', title: 'Solar radio', stock: 0 },
    { id: 'otherCategory', title: 'Toy radio', categoryId: 'baby' },
  ].map(buildProduct);
  const { ids } = await runQuery(buildCatalog(products), { similarToId: 'source' });
  assert.deepEqual(ids, ['related', 'unrelated']);
});

for (const sort of SEARCH_SORTS) {
  test(`paging by ${sort} gives each product once while others are added and removed`, async () => {
    const products = Array.from({ length: 65 }, (_, index) =>
      buildProduct({ id: `old${index}`, retailPrice: 1000 + (index % 7), createdAt: index % 5 }),
    );
    const changingCatalog = buildCatalog(products);
    const pagedIds = [];
    let cursor;
    do {
      const page = await runQuery(changingCatalog, { text: 'kettle', sort, cursor });
      pagedIds.push(...page.ids);
      cursor = page.cursor;
      changingCatalog.removeEntry(page.ids.at(-1));
      changingCatalog.setEntry(createEntry(buildProduct({ id: `new${pagedIds.length}` })));
    } while (cursor);

    const oldIds = pagedIds.filter((id) => id.startsWith('old'));
    assert.deepEqual(oldIds.toSorted(), products.map(({ id }) => id).toSorted());
  });
}
