import {
  anonymizeBuyerReturn,
  anonymizeCampaign,
  anonymizeOrder,
  anonymizeParcel,
  anonymizePayout,
  anonymizeSellerReturn,
  eraseActionNote,
  eraseReportResolution,
} from './anonymizers.js';

/**
 * @typedef {object} ErasureStep
 * @property {FirebaseFirestore.Query} query
 * @property {(transaction: object, document: object) => object} [getChanges] Without it, each
 *   match of `query` is deleted with its subcollections.
 */

const createDeleteStep = (query) => ({ query });
const createUpdateStep = (query, changes) => ({ query, getChanges: () => changes });
const createAnonymizeStep = (query, getChanges) => ({ query, getChanges });

/**
 * Lists every copy of an account's personal data. A collection that gains one needs a step here.
 * @returns {ErasureStep[]}
 */
export function listErasureSteps(db, { id: profileId, storeId }) {
  const queryBy = (collection, field) => db.collection(collection).where(field, '==', profileId);
  const queryOwn = (collection) => queryBy(collection, 'profileId');
  const queryGroupBy = (group, field) => db.collectionGroup(group).where(field, '==', profileId);
  const listings = db.collection('products').where('storeId', '==', storeId);
  const storeActions = db.collection('operatorActions').where('input.storeId', '==', storeId);

  return [
    // First, so that no further commission accrues to the account.
    createUpdateStep(queryBy('profiles', 'referredBy'), { referredBy: null }),
    createUpdateStep(queryBy('orders', 'referrerId'), { referrerId: null }),
    createUpdateStep(queryBy('commissions', 'earnerId').where('status', '==', 'pending'), {
      status: 'void',
      confirmAt: null,
    }),

    createAnonymizeStep(queryOwn('slashCampaigns'), anonymizeCampaign),
    createUpdateStep(queryGroupBy('cuts', 'helperId'), { firstName: '' }),
    createUpdateStep(queryOwn('reviews'), { firstName: '', text: '' }),
    createDeleteStep(db.collection('threads').where('participantIds', 'array-contains', profileId)),
    createDeleteStep(queryGroupBy('inbox', 'actorId')),
    createDeleteStep(queryOwn('pushDevices')),
    createDeleteStep(queryBy('reports', 'reporterId')),
    createAnonymizeStep(queryBy('reports', 'authorId'), eraseReportResolution),
    createDeleteStep(queryBy('reports', 'authorId')),
    createDeleteStep(queryOwn('addresses')),

    createAnonymizeStep(queryOwn('orders'), anonymizeOrder),
    createAnonymizeStep(queryOwn('parcels'), anonymizeParcel),
    createUpdateStep(queryOwn('payments'), { payerPhone: null, redirectUrl: null }),
    createDeleteStep(queryOwn('paymentRecords')),
    createAnonymizeStep(queryOwn('returns'), anonymizeBuyerReturn),
    createDeleteStep(queryOwn('returnContacts')),
    createUpdateStep(queryOwn('refunds'), {
      buyerName: '',
      mobileNumber: null,
      contactPhone: null,
    }),
    createAnonymizeStep(queryOwn('payouts'), anonymizePayout),
    createUpdateStep(queryBy('operatorActions', 'operatorId'), { operatorName: '' }),

    createAnonymizeStep(storeActions, eraseActionNote),
    createAnonymizeStep(queryBy('returns', 'sellerId'), anonymizeSellerReturn),
    createUpdateStep(listings.where('deleted', '==', false), {
      active: false,
      deleted: true,
      images: [],
    }),
    // Last, when no document refers to the photos: removeUnusedMedia then deletes them.
    createUpdateStep(queryBy('media', 'ownerId'), { usageCheckAt: 0 }),
  ];
}
