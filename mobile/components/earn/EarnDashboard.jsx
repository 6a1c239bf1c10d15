import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useCommissions, useEarnerSummary } from '../../hooks/useEarning';
import { useLiveBalance } from '../../hooks/useLiveBalance';
import BalanceHistory from '../payouts/BalanceHistory';
import PayoutCard from '../payouts/PayoutCard';
import EmptyState from '../ui/EmptyState';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import CommissionRow from './CommissionRow';
import EarnHero from './EarnHero';
import ReferralCard from './ReferralCard';

const renderCommission = ({ item }) => <CommissionRow commission={item} />;

export default function EarnDashboard() {
  const { t } = useTranslation();
  const { uid, profile } = useAccount();
  const balance = useLiveBalance('earnerBalances', uid);
  const summary = useEarnerSummary();
  const commissions = useCommissions();

  const header = (
    <>
      <QueryView query={balance} skeleton={<ListSkeleton rowCount={1} />}>
        {(data) => <PayoutCard balance={data} />}
      </QueryView>
      <ReferralCard
        referralCode={profile.referralCode}
        referralCount={summary.data?.referralCount}
      />
    </>
  );
  const empty = (
    <EmptyState
      illustration="money"
      title={t('earn.empty.title')}
      message={t('earn.empty.message')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<EarnHero balance={balance.data} pendingAmount={summary.data?.pendingAmount} />}
    >
      <BalanceHistory
        header={header}
        incomeLabel={t('earn.commissions')}
        incomeList={{ query: commissions, renderItem: renderCommission, grouped: true, empty }}
        onRefresh={summary.refetch}
      />
    </Screen>
  );
}
