import { COMMISSION_PERCENT } from '@fyeka/domain/commission';
import { RETURN_WINDOW_DAYS } from '@fyeka/domain/limits';
import { MIN_PAYOUT_AMOUNT } from '@fyeka/domain/payouts';
import { useTranslation } from 'react-i18next';

import ListItem from '../ui/ListItem';

const TERMS = [
  { name: 'invite', icon: 'share-social-outline', tone: 'brand' },
  { name: 'commission', icon: 'pricetag-outline', tone: 'slash' },
  { name: 'confirmation', icon: 'time-outline', tone: 'waiting' },
  { name: 'payout', icon: 'wallet-outline', tone: 'success' },
  { name: 'limits', icon: 'shield-checkmark-outline', tone: 'transit' },
];
const FIGURES = {
  percent: COMMISSION_PERCENT,
  days: RETURN_WINDOW_DAYS,
  minimum: MIN_PAYOUT_AMOUNT,
};

export default function EarningTerms() {
  const { t } = useTranslation();
  return TERMS.map(({ name, icon, tone }) => (
    <ListItem
      key={name}
      icon={icon}
      tone={tone}
      title={t(`earn.terms.${name}.title`, FIGURES)}
      subtitle={t(`earn.terms.${name}.message`, FIGURES)}
    />
  ));
}
