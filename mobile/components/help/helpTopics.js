import { COMMISSION_PERCENT } from '@fyeka/domain/commission';
import {
  BANK_TRANSFER_TIMEOUT_MS,
  CASH_ON_DELIVERY_LIMIT,
  RETURN_WINDOW_DAYS,
} from '@fyeka/domain/limits';
import { MIN_PAYOUT_AMOUNT } from '@fyeka/domain/payouts';
import { MAX_RETURN_PHOTOS } from '@fyeka/domain/returnRequest';
import { APPEAL_PERIOD_DAYS, SELLER_RESPONSE_DAYS } from '@fyeka/domain/returnStatus';
import {
  MAX_ACTIVE_CAMPAIGNS,
  SLASH_DURATION_MS,
  SLASH_PURCHASE_WINDOW_MS,
} from '@fyeka/domain/slash';
import { HOUR_MS } from '@fyeka/domain/time';

import { formatSettingValue } from '../../lib/settingText';

/** Returns the values of the placeholders in the `help.topics` texts. */
export function getHelpFigures(settings) {
  return {
    ...settings,
    regionFees: formatSettingValue('regionDeliveryFees', settings.regionDeliveryFees),
    slashHours: SLASH_DURATION_MS / HOUR_MS,
    purchaseHours: SLASH_PURCHASE_WINDOW_MS / HOUR_MS,
    maxCampaigns: MAX_ACTIVE_CAMPAIGNS,
    transferHours: BANK_TRANSFER_TIMEOUT_MS / HOUR_MS,
    cashLimit: CASH_ON_DELIVERY_LIMIT,
    returnDays: RETURN_WINDOW_DAYS,
    maxPhotos: MAX_RETURN_PHOTOS,
    responseDays: SELLER_RESPONSE_DAYS,
    appealDays: APPEAL_PERIOD_DAYS,
    commissionPercent: COMMISSION_PERCENT,
    minPayout: MIN_PAYOUT_AMOUNT,
  };
}

/** Lists the topics and their paragraphs, omitting what this shop does not offer. */
export function listHelpTopics({ settings, signInMethods, gatewayMethods }) {
  const hasRegionFees = settings.regionDeliveryFees.length > 0;
  const hasGateway = Object.keys(gatewayMethods).length > 0;
  const topics = [
    signInMethods.includes('phone') && {
      id: 'slash',
      icon: 'cut-outline',
      tone: 'slash',
      paragraphs: ['start', 'cut', 'buy', 'limits'],
    },
    {
      id: 'delivery',
      icon: 'bicycle-outline',
      tone: 'transit',
      paragraphs: ['parcels', 'fees', hasRegionFees && 'regionFees', 'cancel'].filter(Boolean),
    },
    {
      id: 'payment',
      icon: 'card-outline',
      tone: 'brand',
      paragraphs: [hasGateway && 'gateway', settings.bankAccount && 'bank', 'cash'].filter(Boolean),
    },
    {
      id: 'returns',
      icon: 'shield-checkmark-outline',
      tone: 'waiting',
      paragraphs: ['request', 'refund', 'guarantee'],
    },
    {
      id: 'earning',
      icon: 'wallet-outline',
      tone: 'success',
      paragraphs: ['join', 'commission', 'payout'],
    },
  ];
  return topics.filter(Boolean);
}
