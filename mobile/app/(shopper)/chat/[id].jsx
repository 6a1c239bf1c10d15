import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const ThreadScreen = createPrefetchedScreen('ThreadScreen');

export default function ThreadRoute() {
  const { t } = useTranslation();
  const { id, productId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('chat.title')}>
      <ThreadScreen threadId={id} productId={productId} />
    </RequireAccount>
  );
}
