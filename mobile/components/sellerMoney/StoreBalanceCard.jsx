import { getDebtAmount } from '@fyeka/domain/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveBalance } from '../../hooks/useLiveBalance';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import BalanceFigures from './BalanceFigures';
import RepaymentSheet from './RepaymentSheet';

/** The operator's view of the balance of `store`. */
export default function StoreBalanceCard({ store }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useLiveBalance('storeBalances', store.id);
  const debt = getDebtAmount(query.data);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(balance) => (
        <Card>
          <BalanceFigures balance={balance} />
          {debt > 0 && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              message={t('sellerMoney.repayment.debt', { debt })}
            />
          )}
          <Button
            size="small"
            variant={debt > 0 ? 'primary' : 'link'}
            label={t('sellerMoney.repayment.title')}
            onPress={() => setIsSheetOpen(true)}
          />
          {isSheetOpen && (
            <RepaymentSheet store={store} debt={debt} onClose={() => setIsSheetOpen(false)} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
