import { sumBy } from '@fyeka/domain/collections';
import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { DAYS_PER_WEEK } from '@fyeka/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';
import Row from '../ui/Row';
import StatCard from '../ui/StatCard';
import DailyChartCard from './DailyChartCard';
import SplitPanel from './SplitPanel';

function IncomeCards({ days }) {
  const { t } = useTranslation();
  const feeIncome = sumBy(days, (day) => day.feeIncome);
  const promotionCost = sumBy(days, (day) => day.promotionCost);
  const commissionCost = sumBy(days, (day) => day.commissionCost);
  const netIncome = feeIncome - promotionCost - commissionCost;
  return (
    <Row wrap gap="md" align="stretch">
      <StatCard label={t('overview.feeIncome')} value={formatMoney(feeIncome)} />
      <StatCard label={t('overview.promotionCost')} value={formatMoney(promotionCost)} />
      <StatCard label={t('overview.commissionCost')} value={formatMoney(commissionCost)} />
      <StatCard
        label={t('overview.netIncome')}
        value={formatMoney(netIncome)}
        color={netIncome < 0 ? 'danger' : 'success'}
      />
    </Row>
  );
}

/** `days` are daily summaries, oldest first. */
export default function PeriodFigures({ days }) {
  const { t } = useTranslation();
  const [selectedDayCount, setSelectedDayCount] = useState(DAYS_PER_WEEK);
  const periodDays = days.slice(-selectedDayCount);
  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('overview.period')}>
        {[DAYS_PER_WEEK, days.length].map((dayCount) => (
          <Chip
            key={dayCount}
            role="radio"
            label={t('overview.lastDays', { dayCount })}
            selected={dayCount === selectedDayCount}
            onPress={() => setSelectedDayCount(dayCount)}
          />
        ))}
      </Row>
      <Row wrap gap="md" align="stretch">
        <SplitPanel>
          <DailyChartCard days={periodDays} field="salesAmount" formatValue={formatMoney} />
        </SplitPanel>
        <SplitPanel>
          <DailyChartCard days={periodDays} field="orderCount" formatValue={formatNumber} />
        </SplitPanel>
      </Row>
      <IncomeCards days={periodDays} />
    </>
  );
}
