import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const PaymentScreen = createPrefetchedScreen('PaymentScreen');

export default function PaymentRoute() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('payment.title')}>
      <PaymentScreen key={orderId} orderId={orderId} />
    </RequireAccount>
  );
}
