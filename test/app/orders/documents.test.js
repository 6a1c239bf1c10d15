import '../../../mobile/lib/onDemandMessages';

import { buildPackingSlip } from '../../../mobile/lib/documents/packingSlip';
import { buildReceipt } from '../../../mobile/lib/documents/receipt';
import { ADDRESS, createParcel, LINE, ORDER } from './fixtures';

const MARKUP = '<img src=x> & "{{amount}}"';
const ESCAPED_MARKUP = '&lt;img src=x&gt; &amp; &quot;{{amount}}&quot;';
const BUYER_WITH_MARKUP = { buyerName: MARKUP, address: { ...ADDRESS, street: MARKUP } };
const PARCEL_WITH_MARKUP = createParcel(['shipped'], {
  ...BUYER_WITH_MARKUP,
  storeName: MARKUP,
  carrier: MARKUP,
  waybill: MARKUP,
  lines: [{ ...LINE, title: MARKUP, variantName: MARKUP, sku: MARKUP }],
});

const extractText = ({ html }) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
const countOccurrences = (text, substring) => text.split(substring).length - 1;
const getReceiptText = (refunds = []) =>
  extractText(buildReceipt({ order: ORDER, parcels: [createParcel()], refunds }));

describe('the receipt', () => {
  test('says that it is not fiscal', () => {
    expect(getReceiptText()).toContain('This is not a fiscal receipt.');
  });

  test('lists the lines and totals', () => {
    expect(getReceiptText()).toContain(
      'Lotion 12 pieces × TSh 4,000 TSh 48,000 Subtotal TSh 48,000 Voucher −TSh 5,000 Delivery TSh 3,000 Paid TSh 46,000',
    );
  });

  test('shows a settled refund', () => {
    expect(getReceiptText([{ cause: 'return', amount: 8300, settledAt: 1 }])).toContain(
      'Refunded Returned goods TSh 8,300',
    );
  });

  test('omits the refund of a duplicate payment', () => {
    expect(
      getReceiptText([{ cause: 'duplicatePayment', amount: 46_000, settledAt: 1 }]),
    ).not.toContain('Refunded');
  });

  test("escapes users' text", () => {
    const order = { ...ORDER, ...BUYER_WITH_MARKUP };
    const { html } = buildReceipt({ order, parcels: [PARCEL_WITH_MARKUP], refunds: [] });
    expect(html).not.toContain('<img');
    expect(countOccurrences(html, ESCAPED_MARKUP)).toBe(5);
  });
});

describe('the packing slip', () => {
  test('of a cash parcel states the amount to collect', () => {
    expect(extractText(buildPackingSlip(createParcel([], { isCash: true })))).toContain(
      'Collect TSh 46,000 in cash',
    );
  });

  test('of a prepaid parcel shows no amount', () => {
    expect(extractText(buildPackingSlip(createParcel()))).not.toContain('TSh');
  });

  test("escapes users' text", () => {
    const { html } = buildPackingSlip(PARCEL_WITH_MARKUP);
    expect(html).not.toContain('<img');
    expect(countOccurrences(html, ESCAPED_MARKUP)).toBe(8);
  });
});

test('a document is named after its order', () => {
  expect(buildPackingSlip(createParcel()).baseName).toBe('fyeka-packing-slip-7KQ4-M2XD');
});
