import { FIELD_HEADINGS } from '../listingImport/headings.js';
import { writeSpreadsheet } from './writeSpreadsheet.js';

const TEMPLATE_FIELDS = [
  'sku',
  'title',
  'variant',
  'stock',
  'category',
  'unit',
  'retailPrice',
  'tier1Qty',
  'tier1Price',
  'description',
];

const EXAMPLE_ROWS = {
  en: [
    ['SF-005', 'Example: cooking pot 5L', '', 40, 'Kitchen & Dining', 'piece', 25_000, 12, 21_000],
    ['TS-01', 'Example: T-shirt', 'M', 30, 'Fashion', 'piece', 12_000, 10, 9500],
    ['TS-01', 'Example: T-shirt', 'L', 25],
  ],
  sw: [
    ['SF-005', 'Mfano: sufuria 5L', '', 40, 'Jikoni na Mezani', 'pisi', 25_000, 12, 21_000],
    ['TS-01', 'Mfano: fulana', 'M', 30, 'Mitindo', 'pisi', 12_000, 10, 9500],
    ['TS-01', 'Mfano: fulana', 'L', 25],
  ],
};

export function getImportTemplate({ caller: { language } }) {
  return writeSpreadsheet({
    baseName: 'fyeka-template',
    format: 'xlsx',
    headings: TEMPLATE_FIELDS.map((field) => FIELD_HEADINGS[field][language]),
    rows: EXAMPLE_ROWS[language],
  });
}
