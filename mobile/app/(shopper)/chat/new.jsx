import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const NewThreadScreen = createPrefetchedScreen('NewThreadScreen');

export default function NewThreadRoute() {
  const { t } = useTranslation();
  const { storeId, parcelId, productId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('chat.title')}>
      <NewThreadScreen storeId={storeId} parcelId={parcelId} productId={productId} />
    </RequireAccount>
  );
}
