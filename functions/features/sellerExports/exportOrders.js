import { formatCode } from '@fyeka/domain/text';
import { formatPhone } from '@fyeka/domain/phone';
import { DAY_MS, getLocalDate, getLocalTime, getStartOfDay } from '@fyeka/domain/time';
import { createRefusal } from '../../core/refusal.js';
import { FIELD_HEADINGS } from '../listingImport/headings.js';
import { countExport } from './countExport.js';
import { readExportPart } from './readExportPart.js';
import { writeSpreadsheet } from './writeSpreadsheet.js';

const STATUS_NAMES = {
  placed: { en: 'Awaiting payment', sw: 'Inasubiri malipo' },
  confirmed: { en: 'Confirmed', sw: 'Imethibitishwa' },
  shipped: { en: 'Shipped', sw: 'Iko njiani' },
  delivered: { en: 'Delivered', sw: 'Imefika' },
  returned: { en: 'Returned', sw: 'Imerudishwa' },
  cancelled: { en: 'Cancelled', sw: 'Imeghairiwa' },
};
const CASH_NAME = { en: 'Cash on delivery', sw: 'Lipa ukipokea' };
const PREPAID_NAME = { en: 'Through Fyeka', sw: 'Kupitia Fyeka' };

const ORDER_HEADINGS = {
  orderNumber: { en: 'Order', sw: 'Oda' },
  date: { en: 'Date', sw: 'Tarehe' },
  status: { en: 'Status', sw: 'Hali' },
  payment: { en: 'Payment', sw: 'Malipo' },
  sku: FIELD_HEADINGS.sku,
  title: FIELD_HEADINGS.title,
  variantName: FIELD_HEADINGS.variant,
  qty: { en: 'Quantity ordered', sw: 'Idadi iliyoagizwa' },
  returnedQty: { en: 'Quantity returned', sw: 'Idadi iliyorudishwa' },
  unitPrice: { en: "Buyer's price each", sw: 'Bei ya mteja kwa moja' },
  sellerAmount: { en: 'Your sale with delivery', sw: 'Mauzo yako na usafirishaji' },
  platformFee: { en: 'Fyeka fee', sw: 'Ada ya Fyeka' },
  buyerName: { en: 'Customer', sw: 'Mteja' },
  phone: { en: 'Phone', sw: 'Simu' },
  region: { en: 'Region', sw: 'Mkoa' },
  district: { en: 'District', sw: 'Wilaya' },
  street: { en: 'Street', sw: 'Mtaa' },
  carrier: { en: 'Carrier', sw: 'Msafirishaji' },
  waybill: { en: 'Waybill', sw: 'Namba ya mzigo' },
};

function buildParcelRows(parcel, language) {
  const parcelValues = {
    ...parcel.address,
    phone: parcel.address.phone && formatPhone(parcel.address.phone),
    orderNumber: formatCode(parcel.orderNumber),
    date: `${getLocalDate(parcel.createdAt)} ${getLocalTime(parcel.createdAt)}`,
    status: STATUS_NAMES[parcel.status][language],
    payment: (parcel.isCash ? CASH_NAME : PREPAID_NAME)[language],
    buyerName: parcel.buyerName,
    carrier: parcel.carrier,
    waybill: parcel.waybill,
  };
  return parcel.lines.map((line) =>
    Object.keys(ORDER_HEADINGS).map((field) => parcelValues[field] ?? line[field] ?? ''),
  );
}

/** Returns a file with a row per line of the caller's parcels: of the last `dayCount` days, or of all time. */
export async function exportOrders(context, { format, dayCount, cursor }) {
  await countExport(context);
  const { db, caller, now } = context;
  const startAt = dayCount ? getStartOfDay(now) - (dayCount - 1) * DAY_MS : 0;
  const query = db
    .collection('parcels')
    .where('sellerId', '==', caller.id)
    .where('createdAt', '>=', startAt);
  const buildRows = (parcel) => buildParcelRows(parcel, caller.language);

  const part = await readExportPart(query, { cursor, buildRows });
  if (part.rows.length === 0) throw createRefusal('exportNoOrders');
  const file = await writeSpreadsheet({
    baseName: `fyeka-orders-${getLocalDate(now)}${part.nameSuffix}`,
    format,
    headings: Object.values(ORDER_HEADINGS).map((heading) => heading[caller.language]),
    rows: part.rows,
  });
  return { ...file, rowCount: part.rows.length, cursor: part.cursor };
}
