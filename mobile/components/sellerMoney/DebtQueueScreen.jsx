import { canAcceptCash, getDebtAmount } from '@fyeka/domain/store';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useShopConfig } from '../../hooks/useShopConfig';
import QueueCard from '../queues/QueueCard';
import QueueScreen from '../queues/QueueScreen';

function DebtorCard({ balance }) {
  const { t } = useTranslation();
  const store = useDocument('stores', balance.id).data;
  const settings = useShopConfig().data?.settings;
  const isAboveLimit = settings && !canAcceptCash(balance, settings);
  return (
    <QueueCard
      title={store?.name ?? t('adminStores.storeTitle')}
      status={t(isAboveLimit ? 'queues.debts.aboveLimit' : 'queues.debts.belowLimit')}
      tone={isAboveLimit ? 'danger' : 'waiting'}
      amount={getDebtAmount(balance)}
      details={[store?.region]}
      actionLabel={t('queues.debts.action')}
      onAction={() => router.push(`/admin/store/${balance.id}`)}
    />
  );
}

const renderDebtor = ({ item }) => <DebtorCard balance={item} />;

export default function DebtQueueScreen() {
  return <QueueScreen name="debts" renderItem={renderDebtor} />;
}
