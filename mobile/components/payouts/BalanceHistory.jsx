import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePayouts } from '../../hooks/usePayouts';
import Chip from '../ui/Chip';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import Row from '../ui/Row';
import PayoutRow from './PayoutRow';

const renderPayout = ({ item }) => <PayoutRow payout={item} />;

/**
 * Lists, under `header`, either the income behind a balance or its payouts. `incomeList` holds the
 * PagedList props of the former. The choice is a route parameter, so that inbox items can link to it.
 */
export default function BalanceHistory({
  storeId = null,
  header,
  incomeLabel,
  incomeList,
  onRefresh,
}) {
  const { t } = useTranslation();
  const tab = useLocalSearchParams().tab === 'payouts' ? 'payouts' : 'income';
  const payoutList = {
    query: usePayouts(storeId, { enabled: tab === 'payouts' }),
    renderItem: renderPayout,
    grouped: true,
    empty: (
      <EmptyState
        illustration="bank"
        title={t('payouts.empty.title')}
        message={t('payouts.empty.message')}
      />
    ),
  };
  const list = tab === 'payouts' ? payoutList : incomeList;
  const tabLabels = { income: incomeLabel, payouts: t('payouts.title') };

  return (
    <PagedList
      {...list}
      onRefresh={() => Promise.all([list.query.refetch(), onRefresh?.()])}
      header={
        <>
          {header}
          <Row wrap role="radiogroup">
            {Object.entries(tabLabels).map(([value, label]) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === tab}
                onPress={() => router.setParams({ tab: value })}
              />
            ))}
          </Row>
        </>
      }
    />
  );
}
