import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalog, buildProduct, runQuery } from '../support/searchCatalog.js';

const TITLES = {
  galaxyA15: 'SAMSUNG Galaxy™ A15 (SM-A155F/DS) 6.5", 4GB+128GB, 5,000mAh – Smartphone',
  galaxyA14: 'Samsung Galaxy A14 64 GB Dual-SIM Phone',
  iphone: 'Apple iPhone 13, 256GB [Used]',
  router: 'TP-Link Wi-Fi Router 300Mbps',
  powerBank: 'Powerbank 20000mAh USB-C',
  shoes: "Men's Running Shoes, Size 40-45",
  viatu: 'Viatu vya ngozi vya shule',
  detergent: 'Washing powder, 1kg',
  flour: 'Unga wa ngano 2 kg',
  stove: 'Jiko la gesi',
  spoon: 'Kijiko cha mbao',
  rice: 'Mbeya rice 25kg',
  oil: 'Sunflower cooking oil',
  trap: 'Trap for mice',
  coffee: 'Nescafé Classic 200g',
  decoder: 'King’amuzi cha dishi',
  kettle: 'Electric kettle 1.5L',
  television: 'LED TV 32"',
  drive: 'Hard drive 320GB',
};

function buildTitleCatalog(titlesById) {
  return buildCatalog(Object.entries(titlesById).map(([id, title]) => buildProduct({ id, title })));
}

const catalog = buildTitleCatalog(TITLES);

const MATCH_CASES = [
  ['words in any order', '128gb galaxy samsung', ['galaxyA15']],
  ['prefixes', 'sams gal', ['galaxyA14', 'galaxyA15']],
  ['a last word of one letter', 'samsung p', ['galaxyA14']],
  ['a missing letter', 'samsng', ['galaxyA14', 'galaxyA15']],
  ['a wrong letter', 'kettla', ['kettle']],
  ['an extra letter', 'routter', ['router']],
  ['swapped letters', 'samsugn phoen', ['galaxyA14', 'galaxyA15']],
  ['Swahili for an English title', 'mchele', ['rice']],
  ['English for a Swahili title', 'wheat flour', ['flour']],
  ['a misspelt synonym', 'viato', ['shoes', 'viatu']],
  ['an unfinished synonym', 'runin', ['television']],
  ['the noun of a synonym phrase', 'mafuta', ['oil']],
  ['the longest synonym phrase', 'sabuni ya unga', ['detergent']],
  ['whole words only', 'jiko', ['stove']],
  ['stop words', 'shoes for the men', ['shoes']],
  ['a plural', 'routers', ['router']],
  ['a correct word one letter from another', 'rice', ['rice']],
  ['a model number', 'a14', ['galaxyA14']],
  ['an absent model number', 'galaxy a16', []],
  ['a model number inside punctuation', 'sm-a155f', ['galaxyA15']],
  ['a size typed apart', '128 GB', ['galaxyA15']],
  ['a size typed together', '64gb', ['galaxyA14']],
  ['a name and number typed together', 'iphone13', ['iphone']],
  ['a thousands separator', '5000mah', ['galaxyA15']],
  ['a decimal', '1.5 l', ['kettle']],
  ['a whole number', '32', ['television']],
  ['a hyphen in the title', 'wifi', ['router']],
  ['a hyphen in the query', 'nes-cafe', ['coffee']],
  ['an accent', 'NESCAFE', ['coffee']],
  ['an apostrophe', "king'amuzi", ['decoder']],
  ['pasted invisible marks', 'ket\u200Btle\u00A0', ['kettle']],
  ['a pasted title', TITLES.galaxyA15, ['galaxyA15']],
  ['one word that matches nothing', 'samsung wheelbarrow', []],
  ['punctuation alone', '*(["', []],
  ['a property name of Object', 'constructor __proto__', []],
];

for (const [description, text, expectedIds] of MATCH_CASES) {
  test(`search handles ${description}`, async () => {
    const { ids } = await runQuery(catalog, { text });
    assert.deepEqual(ids.toSorted(), expectedIds);
  });
}

test('a literal match ranks above a synonym', async () => {
  assert.deepEqual((await runQuery(catalog, { text: 'viatu' })).ids, ['viatu', 'shoes']);
  assert.deepEqual((await runQuery(catalog, { text: 'shoes' })).ids, ['shoes', 'viatu']);
});

test('a word that titles contain is not treated as a typo', async () => {
  const { ids } = await runQuery(buildTitleCatalog({ vase: 'Vase', base: 'Base' }), {
    text: 'vase',
  });
  assert.deepEqual(ids, ['vase']);
});

test('one misspelt title does not hide the correctly spelt ones', async () => {
  const titles = { ...Array(10).fill('Samsung phone'), misspelt: 'Samsng phone' };
  const { ids, total } = await runQuery(buildTitleCatalog(titles), { text: 'samsng' });
  assert.equal(ids[0], 'misspelt');
  assert.equal(total, 11);
});

test("a store's name finds its products when no title matches", async () => {
  const { total } = await runQuery(catalog, { text: 'mlima traders' });
  assert.equal(total, Object.keys(TITLES).length);
});

test("a category's name finds its products when no title matches", async () => {
  const products = [buildProduct({ id: 'a' }), buildProduct({ id: 'b', categoryId: 'fashion' })];
  assert.deepEqual((await runQuery(buildCatalog(products), { text: 'mitindo' })).ids, ['b']);
});

test("a category's whole name finds its other products, after the title matches", async () => {
  const products = [
    buildProduct({ id: 'bottle', title: 'Feeding bottle', categoryId: 'baby' }),
    buildProduct({ id: 'oil', title: 'Baby oil', categoryId: 'baby' }),
    buildProduct({ id: 'dress', title: 'Cotton dress', categoryId: 'fashion' }),
  ];
  const { ids } = await runQuery(buildCatalog(products), { text: 'Watoto' });
  assert.deepEqual(ids, ['oil', 'bottle']);
});

test('any title with a letter or digit is found by its own text', async () => {
  const titles = fc.string({ unit: 'grapheme-ascii', maxLength: 60 }).map((text) => `${text} x1`);
  const property = fc.asyncProperty(titles, async (title) => {
    const { ids } = await runQuery(buildTitleCatalog({ product: title }), { text: title });
    assert.deepEqual(ids, ['product']);
  });
  await fc.assert(property);
});
