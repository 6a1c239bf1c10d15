import { IMPORT_FIELDS, TIER_FIELDS } from '@fyeka/domain/listingImport';
import { getMatchKey } from '@fyeka/domain/listing';

const SHILLING_WORDS = /\b(in )?(tshs?|tzs|shs?|shilingi|shillings)\b/g;
const CONJUNCTIONS = /\b(and|na)\b/g;

const FIRST_TIER_ALIASES = {
  minQty: [
    'wholesale quantity',
    'wholesale qty',
    'wholesale min qty',
    'wholesale from',
    'jumla kuanzia',
    'idadi ya jumla',
    'minimum quantity',
    'min qty',
    'moq',
    'kuanzia',
  ],
  unitPrice: ['wholesale price', 'bei ya jumla', 'bei jumla', 'bulk price', 'wholesale'],
};

function listTierHeadings({ minQty, unitPrice }, index) {
  const position = index + 1;
  const aliases = index === 0 ? FIRST_TIER_ALIASES : { minQty: [], unitPrice: [] };
  const qtyHeadings = {
    en: `Tier ${position} quantity`,
    sw: `Jumla kuanzia ${position}`,
    aliases: [`tier ${position} qty`, `wholesale quantity ${position}`, ...aliases.minQty],
  };
  const priceHeadings = {
    en: `Tier ${position} price`,
    sw: `Bei ya jumla ${position}`,
    aliases: [`wholesale price ${position}`, ...aliases.unitPrice],
  };
  return [
    [minQty, qtyHeadings],
    [unitPrice, priceHeadings],
  ];
}

/** Each field's heading in an export, and the other headings that mean it, most specific first. */
export const FIELD_HEADINGS = {
  sku: {
    en: 'SKU',
    sw: 'Code',
    aliases: [
      'item code',
      'product code',
      'stock code',
      'code ya bidhaa',
      'namba ya bidhaa',
      'msimbo',
      'part number',
      'barcode',
    ],
  },
  title: {
    en: 'Title',
    sw: 'Jina la bidhaa',
    aliases: [
      'product name',
      'product title',
      'item name',
      'name',
      'jina',
      'product',
      'products',
      'bidhaa',
      'item description',
      'item',
      'items',
      'particulars',
    ],
  },
  variant: {
    en: 'Variant',
    sw: 'Saizi au rangi',
    aliases: ['size or colour', 'variant name', 'option'],
  },
  category: {
    en: 'Category',
    sw: 'Kategoria',
    aliases: ['product category', 'aina ya bidhaa', 'kundi'],
  },
  unit: { en: 'Unit', sw: 'Kipimo', aliases: ['selling unit', 'unit of measure', 'uom', 'kizio'] },
  retailPrice: {
    en: 'Retail price',
    sw: 'Bei ya rejareja',
    aliases: [
      'bei rejareja',
      'retail',
      'rejareja',
      'selling price',
      'bei ya kuuza',
      'bei ya kuuzia',
      'unit price',
      'price',
      'bei',
    ],
  },
  stock: {
    en: 'Stock',
    sw: 'Idadi iliyopo',
    aliases: [
      'in stock',
      'stock quantity',
      'stock qty',
      'on hand',
      'stoku',
      'zilizopo',
      'quantity',
      'qty',
      'idadi',
    ],
  },
  ...Object.fromEntries(TIER_FIELDS.flatMap(listTierHeadings)),
  wholesaleOnly: { en: 'Wholesale only', sw: 'Kwa jumla tu', aliases: ['jumla tu'] },
  description: {
    en: 'Description',
    sw: 'Maelezo',
    aliases: ['product description', 'maelezo ya bidhaa', 'details'],
  },
  productId: { en: 'Fyeka ID', sw: 'Namba ya Fyeka', aliases: [] },
};

/** Returns the key by which headings, units and categories are compared: letters, digits and currency signs. */
export function getLabelKey(label) {
  return getMatchKey(String(label))
    .replaceAll('_', ' ')
    .replace(SHILLING_WORDS, '')
    .replace(CONJUNCTIONS, '')
    .replace(/[^\p{L}\p{N}\p{Sc}]/gu, '');
}

/** Returns the keys of the headings that mean `field`, most specific first. */
export function getHeadingKeys(field) {
  const { en, sw, aliases } = FIELD_HEADINGS[field];
  return [en, sw, ...aliases].map(getLabelKey);
}

const KNOWN_HEADING_KEYS = new Set(IMPORT_FIELDS.flatMap(getHeadingKeys));

/** Counts the `cells` that are a known heading or a value of `requestedColumns`. */
export function countHeadings(cells, requestedColumns) {
  const requestedHeadings = Object.values(requestedColumns);
  const isHeading = (cell) =>
    requestedHeadings.includes(cell) || KNOWN_HEADING_KEYS.has(getLabelKey(cell));
  return cells.filter((cell) => cell !== '' && isHeading(cell)).length;
}
