import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import BoughtBeforeScreen from '../../components/quickOrder/BoughtBeforeScreen';
import StoreQuickOrderScreen from '../../components/quickOrder/StoreQuickOrderScreen';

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
