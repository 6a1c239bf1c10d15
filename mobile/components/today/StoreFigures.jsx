import { formatCappedCount } from '@fyeka/domain/cappedCount';
import { sumBy } from '@fyeka/domain/collections';
import { formatMoney } from '@fyeka/domain/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import BarChart from '../ui/BarChart';
import Card from '../ui/Card';
import Row from '../ui/Row';
import StatCard from '../ui/StatCard';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';
import { formatWeekday } from './formatWeekday';

function SalesCard({ dailySales }) {
  const { t } = useTranslation();
  const totalSales = sumBy(dailySales, (day) => day.amount);
  const points = dailySales.map(({ date, amount }) => ({
    label: formatWeekday(date),
    value: amount,
  }));
  return (
    <Card>
      <ValueRow variant="strong" label={t('today.sales')} value={formatMoney(totalSales)} />
      {totalSales > 0 ? (
        <BarChart data={points} label={t('today.sales')} formatValue={formatMoney} />
      ) : (
        <Text color="secondary">{t('today.noSales')}</Text>
      )}
    </Card>
  );
}

export default function StoreFigures({ summary }) {
  const { t } = useTranslation();
  const { payableAmount, debtAmount, lowStockCount, dailySales } = summary;
  const isInDebt = debtAmount > 0;
  return (
    <>
      <Row wrap gap="md" align="stretch">
        <StatCard
          label={t(isInDebt ? 'today.debt' : 'today.readyToPayOut')}
          value={formatMoney(isInDebt ? debtAmount : payableAmount)}
          color={isInDebt ? 'danger' : 'text'}
          onPress={() => router.navigate('/seller/money')}
        />
        <StatCard
          label={t('today.lowStock')}
          value={t('today.listingCount', {
            count: lowStockCount,
            total: formatCappedCount(lowStockCount),
          })}
          onPress={() => router.navigate('/seller/listings?filter=lowStock')}
        />
      </Row>
      <SalesCard dailySales={dailySales} />
    </>
  );
}
