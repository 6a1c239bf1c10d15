import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOverview } from '../../hooks/useOperator';
import { refreshQueueLengths } from '../../hooks/useQueues';
import OfflineNotice from '../app/OfflineNotice';
import AuditCard from '../audit/AuditCard';
import QueueList from '../queues/QueueList';
import Header from '../ui/Header';
import IconButton from '../ui/IconButton';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import BalancesCard from './BalancesCard';
import PeriodFigures from './PeriodFigures';
import SplitPanel from './SplitPanel';

export default function OverviewScreen() {
  const { t } = useTranslation();
  const query = useOverview();
  const searchButton = (
    <IconButton
      icon="search"
      label={t('adminOrders.find')}
      onPress={() => router.push('/admin/orders')}
    />
  );

  return (
    <Screen
      width="wide"
      header={
        <Header
          large
          title={t('tabs.overview')}
          subtitle={t('overview.role')}
          actions={searchButton}
        />
      }
      onRefresh={() => Promise.all([query.refetch(), refreshQueueLengths()])}
    >
      <OfflineNotice />
      <AuditCard />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
        {({ days }) => <PeriodFigures days={days} />}
      </QueryView>
      <Row wrap gap="md" align="flex-start">
        <SplitPanel>
          <SectionHeader title={t('tabs.queues')} />
          <QueueList />
        </SplitPanel>
        <SplitPanel>
          <SectionHeader title={t('overview.books')} />
          {query.data && <BalancesCard balances={query.data.balances} />}
        </SplitPanel>
      </Row>
    </Screen>
  );
}
