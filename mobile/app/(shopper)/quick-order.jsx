import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const BoughtBeforeScreen = createPrefetchedScreen('BoughtBeforeScreen');
const StoreQuickOrderScreen = createPrefetchedScreen('StoreQuickOrderScreen');

export default function QuickOrderRoute() {
  const { t } = useTranslation();
  const { storeId } = useLocalSearchParams();
  if (storeId) return <StoreQuickOrderScreen key={storeId} storeId={storeId} />;
  return (
    <RequireAccount title={t('quickOrder.title')}>
      <BoughtBeforeScreen />
    </RequireAccount>
  );
}
