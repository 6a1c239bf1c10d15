import { formatMoney } from '@fyeka/domain/money';
import { t } from 'i18next';

import { joinDetails } from './joinDetails';
import { formatOrderTitle } from './orderText';
import { formatSettingValue } from './settingText';

function getStoreReviewContext({ status, isOfficial }) {
  if (isOfficial) return 'official';
  return isOfficial === false && status === 'active' ? 'unofficial' : status;
}

// The i18next context of the actions whose wording depends on their input.
const CONTEXT_GETTERS = {
  blockAccount: ({ blocked }) => (blocked ? undefined : 'undone'),
  moderateListing: ({ isHidden }) => (isHidden ? undefined : 'undone'),
  decideDispute: ({ decision }) => decision,
  resolveReport: ({ decision }) => decision,
  reviewStore: getStoreReviewContext,
};

export function formatActivityTitle({ action, input }) {
  const context = CONTEXT_GETTERS[action]?.(input);
  return t([`activity.actions.${action}`, 'activity.otherAction'], { context });
}

function formatSettingChange([name, value]) {
  return `${t(`shopSettings.labels.${name}`)}: ${formatSettingValue(name, value)}`;
}

export function formatActivityDetails({ action, input, subjectName, orderNumber, amount }) {
  if (action === 'saveSettings') return Object.entries(input).map(formatSettingChange).join('\n');
  const shownAmount = input.amount ?? input.salePrice ?? input.floorPrice ?? amount;
  const receipt = input.receipt ?? input.bankReference;
  return joinDetails([
    subjectName,
    orderNumber && formatOrderTitle(orderNumber),
    shownAmount && formatMoney(shownAmount),
    receipt && t('orders.refunds.receipt', { receipt }),
    action === 'cancelParcel' ? t(`orders.cancelReason.${input.reason}`) : input.reason,
    input.note,
  ]);
}
