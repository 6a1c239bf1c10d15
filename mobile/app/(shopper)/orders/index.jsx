import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import OrdersScreen from '../../../components/orders/OrdersScreen';

export default function OrdersRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('orders.title')}>
      <OrdersScreen />
    </RequireAccount>
  );
}
