import { getDealStatus } from '@fyeka/domain/dealSchedule';
import { findTopSale } from '@fyeka/domain/flashSales';
import { getStartOfDay } from '@fyeka/domain/time';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { listLiveDeals } from './listLiveDeals.js';
import { describeDailyOffers } from './notifications.js';

const JOB_CONCURRENCY = 20;

async function findFeaturedDeals(context) {
  const { flashSales, vouchers } = await listLiveDeals(context);
  const isLive = (deal) => getDealStatus(deal, context.now) === 'live';
  return { sale: findTopSale(flashSales.filter(isLive)), voucher: vouchers.find(isLive) };
}

async function notifyOncePerDay(transaction, profileId, notification) {
  const [profile, previousItem] = await transaction.getAll([
    `profiles/${profileId}`,
    `profiles/${profileId}/inbox/${notification.id}`,
  ]);
  const isSubscribed = profile?.blocked === false && profile.notifications.marketing;
  const isSentToday = previousItem && previousItem.createdAt >= getStartOfDay(transaction.now);
  if (isSubscribed && !isSentToday) notifyProfile(transaction, profileId, notification);
}

/** Notifies each account that subscribes to offers of the live deals, at most once a day. */
export async function sendDailyOffers(context) {
  const deals = await findFeaturedDeals(context);
  if (!deals.sale && !deals.voucher) return { processedCount: 0, failedCount: 0 };

  const notification = describeDailyOffers(deals);
  const subscribers = context.db
    .collection('profiles')
    .where('notifications.marketing', '==', true);
  const notifySubscriber = ({ id }) =>
    runTransaction(context, (transaction) => notifyOncePerDay(transaction, id, notification), {
      queueKeys: [`profiles/${id}`],
    });
  return processDocuments(subscribers, notifySubscriber, { concurrency: JOB_CONCURRENCY });
}
