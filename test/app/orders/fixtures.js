const CREATED_AT = Date.UTC(2027, 0, 7, 6, 12);

export const ADDRESS = {
  street: '12 Uhuru Street',
  district: 'Ilala',
  region: 'Dar es Salaam',
  phone: '+255754000101',
};

export const LINE = { id: 'lotion', title: 'Lotion', unit: 'piece', qty: 12, unitPrice: 4000 };

export const ORDER = {
  number: '7KQ4M2XD',
  buyerName: 'Asha Juma',
  address: ADDRESS,
  paymentMethod: 'mobile',
  subtotal: 48_000,
  discount: 5000,
  deliveryFee: 3000,
  total: 46_000,
  createdAt: CREATED_AT,
  confirmedAt: CREATED_AT,
};

/** Returns a parcel of ORDER that has passed through `statuses` since its confirmation. */
export function createParcel(statuses = [], fields = {}) {
  const timeline = ['placed', 'confirmed', ...statuses].map((status) => ({
    status,
    at: CREATED_AT,
  }));
  return {
    id: 'order-1',
    orderNumber: ORDER.number,
    buyerName: ORDER.buyerName,
    storeName: 'Pwani Beauty',
    address: ADDRESS,
    lines: [LINE],
    total: ORDER.total,
    isCash: false,
    status: timeline.at(-1).status,
    timeline,
    createdAt: CREATED_AT,
    confirmedAt: CREATED_AT,
    ...fields,
  };
}
