import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const OrderScreen = createPrefetchedScreen('OrderScreen');

export default function OrderRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <RequireAccount title={t('orders.detailTitle')}>
      <OrderScreen orderId={id} />
    </RequireAccount>
  );
}
