import { RETURN_WINDOW_DAYS } from '@fyeka/domain/limits';
import { getDebtAmount } from '@fyeka/domain/store';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useLiveBalance } from '../../hooks/useLiveBalance';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useStatement } from '../../hooks/usePayouts';
import { combineQueries } from '../../lib/combineQueries';
import BalanceHistory from '../payouts/BalanceHistory';
import PayoutCard from '../payouts/PayoutCard';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import BalanceFigures from './BalanceFigures';
import DebtCard from './DebtCard';
import StatementCard from './StatementCard';

const renderEntry = ({ item }) => <StatementCard entry={item} />;

function BalanceSummary({ balance, store }) {
  const { t } = useTranslation();
  const hasDebt = getDebtAmount(balance) > 0;
  return (
    <>
      {hasDebt && <DebtCard balance={balance} storeName={store.name} />}
      <Card>
        <BalanceFigures balance={balance} />
        <Text variant="caption" color="secondary">
          {t('sellerMoney.explanation', { days: RETURN_WINDOW_DAYS })}
        </Text>
        {!hasDebt && balance.available < 0 && (
          <Text variant="captionStrong">{t('sellerMoney.coveredByPending')}</Text>
        )}
      </Card>
      {!hasDebt && <PayoutCard balance={balance} store={store} />}
    </>
  );
}

export default function SellerMoneyScreen() {
  const { t } = useTranslation();
  const { storeId } = useAccount().profile;
  const statement = useStatement(storeId);
  const query = combineQueries({
    balance: useLiveBalance('storeBalances', storeId),
    store: useOwnStore(),
  });
  const empty = (
    <EmptyState
      illustration="document"
      title={t('sellerMoney.empty.title')}
      message={t('sellerMoney.empty.message')}
      actionLabel={t('sellerMoney.empty.action')}
      onAction={() => router.navigate('/seller/orders')}
    />
  );

  return (
    <Screen scroll={false} padded={!query.data} header={<Header large title={t('tabs.money')} />}>
      <QueryView query={query}>
        {({ balance, store }) => (
          <BalanceHistory
            storeId={storeId}
            header={<BalanceSummary balance={balance} store={store} />}
            incomeLabel={t('sellerMoney.statement')}
            incomeList={{ query: statement, renderItem: renderEntry, empty }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
