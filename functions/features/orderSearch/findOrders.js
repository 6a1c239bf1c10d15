import { getUniqueValues, indexById } from '@fyeka/domain/collections';
import { parsePhone } from '@fyeka/domain/phone';
import { normalizeCode, sanitizeInput } from '@fyeka/domain/text';
import { Filter } from 'firebase-admin/firestore';
import { getDocument, getDocuments, listDocuments } from '../../core/documents.js';
import { listPage } from '../../core/paging.js';
import { idSchema } from '../../core/schemas.js';
import { getBankReferencePath } from '../ledger/bankReferences.js';

const PAGE_SIZE = 20;
// A label that is pasted with the code, as in "Order #7KQ4-M2XD" or "Ref: FT2231".
const CODE_LABEL = /^(order|oda|ref|reference)?[\s:#.]+/i;

function toOrderRow(order) {
  const { id, number, buyerName, buyerPhone, total, status, paymentMethod, createdAt } = order;
  return { id, number, buyerName, buyerPhone, total, status, paymentMethod, createdAt };
}

/** Finds the payments whose own, provider's or bank's reference is `code`. */
async function findPayments(db, code) {
  const [providerPayments, bankReference] = await Promise.all([
    listDocuments(db.collection('payments').where('providerRefKey', '==', code).limit(PAGE_SIZE)),
    getDocument(db, getBankReferencePath(code)),
  ]);
  const paths = [code, bankReference?.paymentId]
    .filter((id) => idSchema.safeParse(id).success)
    .map((id) => `payments/${id}`);
  return [...providerPayments, ...(await getDocuments(db, paths))].filter(Boolean);
}

async function findOrdersByCode(db, text) {
  const codes = getUniqueValues([text, text.replace(CODE_LABEL, '')].map(normalizeCode));
  if (codes.length === 0) return [];
  const [numberedOrders, ...payments] = await Promise.all([
    listDocuments(db.collection('orders').where('number', 'in', codes).limit(PAGE_SIZE)),
    ...codes.map((code) => findPayments(db, code)),
  ]);
  const orderPaths = getUniqueValues(payments.flat().map(({ orderId }) => `orders/${orderId}`));
  return [...numberedOrders, ...(await getDocuments(db, orderPaths))];
}

function listOrderPage(db, text, cursor) {
  const orders = db.collection('orders');
  const paging = { cursor, pageSize: PAGE_SIZE };
  if (text === '') return listPage(orders, paging);

  const phone = parsePhone(text).value;
  if (!phone) return { items: [], cursor: null };
  const hasPhone = Filter.or(
    Filter.where('buyerPhone', '==', phone),
    Filter.where('address.phone', '==', phone),
  );
  return listPage(orders.where(hasPhone), paging);
}

/** Finds orders by number, phone or payment reference. An empty `text` lists the newest orders. */
export async function findOrders({ db }, input) {
  const text = sanitizeInput(input.text);
  // A numeric reference can also be a valid phone number, so both look-ups run.
  const [codeMatches, page] = await Promise.all([
    input.cursor ? [] : findOrdersByCode(db, text),
    listOrderPage(db, text, input.cursor),
  ]);
  const orders = Object.values(indexById([...codeMatches, ...page.items]));
  return { items: orders.map(toOrderRow), cursor: page.cursor };
}
