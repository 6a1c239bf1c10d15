import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const OrdersScreen = createPrefetchedScreen('OrdersScreen');

export default function OrdersRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('orders.title')}>
      <OrdersScreen />
    </RequireAccount>
  );
}
