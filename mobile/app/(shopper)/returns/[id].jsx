import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const BuyerReturnScreen = createPrefetchedScreen('BuyerReturnScreen');

export default function BuyerReturnRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <RequireAccount title={t('returns.title')}>
      <BuyerReturnScreen returnId={id} />
    </RequireAccount>
  );
}
