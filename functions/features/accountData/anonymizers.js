import { closeCampaign } from '../slash/closeCampaign.js';

// Each function takes `(transaction, document)` and returns the changes that anonymize `document`.
// Free-text notes are erased too, because they can name a person or a number.

function getAnonymousAddress({ region }) {
  return { label: '', region, district: '', street: '', phone: null };
}

/** Erases the copy of a note in the operator actions whose input has `id` in `idField`. */
async function eraseOperatorNotes(transaction, idField, id) {
  const actions = transaction.context.db.collection('operatorActions');
  for (const action of await transaction.list(actions.where(`input.${idField}`, '==', id))) {
    transaction.update(`operatorActions/${action.id}`, eraseActionNote(transaction, action));
  }
}

export async function anonymizeOrder(transaction, order) {
  const commissionPath = `commissions/${order.id}`;
  if (await transaction.get(commissionPath)) {
    transaction.update(commissionPath, { buyerFirstName: '' });
  }
  return { buyerName: '', buyerPhone: null, address: getAnonymousAddress(order.address) };
}

export async function anonymizeParcel(transaction, { id, address, cancellation }) {
  if (cancellation?.note) await eraseOperatorNotes(transaction, 'parcelId', id);
  return {
    buyerName: '',
    address: getAnonymousAddress(address),
    cancellation: cancellation && { ...cancellation, note: '' },
  };
}

export async function anonymizeBuyerReturn(transaction, { id, timeline }) {
  await eraseOperatorNotes(transaction, 'returnId', id);
  return { buyerName: '', photos: [], timeline: timeline.map((step) => ({ ...step, note: '' })) };
}

export function anonymizeSellerReturn(_transaction, { timeline }) {
  const eraseSellerNote = (step) => (step.actor === 'seller' ? { ...step, note: '' } : step);
  return { timeline: timeline.map(eraseSellerNote) };
}

export async function anonymizePayout(transaction, { id, note }) {
  if (note) await eraseOperatorNotes(transaction, 'payoutId', id);
  return { payeeName: '', mobileNumber: null, note: null };
}

export async function eraseReportResolution(transaction, { id }) {
  await eraseOperatorNotes(transaction, 'reportId', id);
  return { resolution: null };
}

export async function anonymizeCampaign(transaction, campaign) {
  if (campaign.holdsUnit) await closeCampaign(transaction, campaign);
  return { firstName: '' };
}

export function eraseActionNote(_transaction, { input }) {
  return { input: { ...input, note: '' } };
}
