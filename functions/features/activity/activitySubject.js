import { getDocument } from '../../core/documents.js';

function describeOrderPart({ orderId, orderNumber, amount }) {
  return { orderNumber, amount, link: `/admin/order/${orderId}` };
}

// By the input field that identifies the subject of an action. The first field present is used.
const SUBJECT_SOURCES = {
  orderId: {
    collection: 'orders',
    describe: ({ id, number }) => describeOrderPart({ orderId: id, orderNumber: number }),
  },
  parcelId: { collection: 'parcels', describe: describeOrderPart },
  refundId: { collection: 'refunds', describe: describeOrderPart },
  returnId: { collection: 'returns', describe: describeOrderPart },
  payoutId: {
    collection: 'payouts',
    describe: ({ payeeName, amount }) => ({ subjectName: payeeName, amount }),
  },
  productId: { collection: 'products', describe: ({ title }) => ({ subjectName: title }) },
  storeId: {
    collection: 'stores',
    describe: ({ id, name }) => ({ subjectName: name, link: `/admin/store/${id}` }),
  },
  profileId: { collection: 'profiles', describe: ({ name }) => ({ subjectName: name }) },
  categoryId: { collection: 'categories', describe: ({ name }) => ({ subjectName: name }) },
};

const STOPPED_DEAL_COLLECTIONS = { stopFlashSale: 'flashSales', stopVoucher: 'vouchers' };

async function getStoppedDeal(db, collection, id) {
  const deal = await getDocument(db, `${collection}/${id}`);
  return deal ?? (await getDocument(db, `dealRepeats/${id}`))?.terms ?? {};
}

/**
 * Returns any of `subjectName`, `orderNumber`, `amount` and `link` for an operator action.
 * Names are not copied into the log, so a deleted account's name does not appear.
 */
export async function describeActionSubject(db, { action, input }) {
  const dealCollection = STOPPED_DEAL_COLLECTIONS[action];
  const fields = dealCollection ? await getStoppedDeal(db, dealCollection, input.id) : input;
  const idField = Object.keys(SUBJECT_SOURCES).find((field) => fields[field]);
  if (!idField) return { subjectName: fields.code ?? fields.name };

  const { collection, describe } = SUBJECT_SOURCES[idField];
  const subject = await getDocument(db, `${collection}/${fields[idField]}`);
  return subject ? describe(subject) : {};
}
