import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { getAvailableStock } from '@fyeka/domain/stock';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

/** `cost` is the result of `estimateRuleCost`, or null while the rule is incomplete. */
export default function RuleCostCard({ product, quotaUsed, cost }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ValueRow label={t('slashRules.retailPrice')} value={formatMoney(product.retailPrice)} />
      <ValueRow label={t('slashRules.stock')} value={formatNumber(getAvailableStock(product))} />
      {quotaUsed > 0 && (
        <ValueRow label={t('slashRules.quotaUsed')} value={formatNumber(quotaUsed)} />
      )}
      {cost && (
        <>
          <ValueRow label={t('slashRules.cutAmount')} value={formatMoney(cost.cutAmount)} />
          <ValueRow label={t('slashRules.unitCost')} value={formatMoney(cost.unitCost)} />
          <Divider />
          <ValueRow
            variant="total"
            label={t('slashRules.maxCost')}
            value={formatMoney(cost.maxCost)}
          />
        </>
      )}
      <Text variant="caption" color="secondary">
        {t('slashRules.costHint')}
      </Text>
    </Card>
  );
}
