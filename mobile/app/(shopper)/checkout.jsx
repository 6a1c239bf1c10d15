import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const CheckoutScreen = createPrefetchedScreen('CheckoutScreen');

export default function CheckoutRoute() {
  const { t } = useTranslation();
  const { source } = useLocalSearchParams();
  return (
    <RequireAccount title={t('checkout.title')}>
      <CheckoutScreen isFromCart={source !== 'buyNow'} />
    </RequireAccount>
  );
}
