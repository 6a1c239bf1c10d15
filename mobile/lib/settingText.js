import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { formatPhone } from '@fyeka/domain/phone';
import { t } from 'i18next';

const formatRegionFee = ({ region, fee }) => `${region} ${formatMoney(fee)}`;

const FORMATTERS = {
  sameRegionDeliveryFee: formatMoney,
  otherRegionDeliveryFee: formatMoney,
  regionDeliveryFees: (regionFees) => regionFees.map(formatRegionFee).join(', '),
  bankAccount: ({ bankName, accountNumber }) => `${bankName} ${accountNumber}`,
  platformFeePercent: (percent) => `${percent}%`,
  supportPhone: formatPhone,
  maxStoreDebt: formatMoney,
};

export function formatSettingValue(name, value) {
  const format = FORMATTERS[name] ?? (typeof value === 'number' ? formatNumber : String);
  const text = value === null ? '' : format(value);
  return text || t('shopSettings.notSet');
}
