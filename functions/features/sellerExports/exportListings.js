import { IMPORT_FIELDS, TIER_FIELDS } from '@fyeka/domain/listingImport';
import { getLocalDate } from '@fyeka/domain/time';
import { createRefusal } from '../../core/refusal.js';
import { listCategories } from '../categories/listCategories.js';
import { getCategoryPath } from '../listingImport/categoryNames.js';
import { FIELD_HEADINGS } from '../listingImport/headings.js';
import { UNIT_NAMES } from '../listingImport/parseCell.js';
import { countExport } from './countExport.js';
import { readExportPart } from './readExportPart.js';
import { writeSpreadsheet } from './writeSpreadsheet.js';

const BOOLEAN_WORDS = { en: { true: 'yes', false: 'no' }, sw: { true: 'ndiyo', false: 'hapana' } };

function getTierValues(wholesaleTiers) {
  return Object.fromEntries(
    wholesaleTiers.flatMap(({ minQty, unitPrice }, index) => [
      [TIER_FIELDS[index].minQty, minQty],
      [TIER_FIELDS[index].unitPrice, unitPrice],
    ]),
  );
}

/** Returns a record per variant. Only the first has the shared values, so each is edited in one cell. */
function buildListingRecords(product, categories, language) {
  const category = categories.find(({ id }) => id === product.categoryId);
  const identity = { productId: product.id, sku: product.sku, title: product.title };
  const sharedValues = {
    category: getCategoryPath(categories, category, language),
    unit: language === 'sw' ? UNIT_NAMES[product.unit][0] : product.unit,
    retailPrice: product.retailPrice,
    wholesaleOnly: BOOLEAN_WORDS[language][product.wholesaleOnly],
    description: product.description,
    ...getTierValues(product.wholesaleTiers),
  };
  if (product.variants.length === 0)
    return [{ ...identity, ...sharedValues, stock: product.stock }];
  return product.variants.map(({ name, stock }, index) => ({
    ...identity,
    ...(index === 0 && sharedValues),
    variant: name,
    stock,
  }));
}

/** Returns the caller's listings, hidden ones included, as a file that imports back unchanged. */
export async function exportListings(context, { format, cursor }) {
  await countExport(context);
  const { db, caller, now } = context;
  const { language, storeId } = caller;
  const categories = await listCategories(db);
  const query = db
    .collection('products')
    .where('storeId', '==', storeId)
    .where('deleted', '==', false);
  const buildRows = (product) =>
    buildListingRecords(product, categories, language).map((record) =>
      IMPORT_FIELDS.map((field) => record[field] ?? ''),
    );

  const part = await readExportPart(query, { cursor, buildRows });
  if (part.rows.length === 0) throw createRefusal('exportNoListings');
  const file = await writeSpreadsheet({
    baseName: `fyeka-listings-${getLocalDate(now)}${part.nameSuffix}`,
    format,
    headings: IMPORT_FIELDS.map((field) => FIELD_HEADINGS[field][language]),
    rows: part.rows,
  });
  return { ...file, rowCount: part.rows.length, cursor: part.cursor };
}
