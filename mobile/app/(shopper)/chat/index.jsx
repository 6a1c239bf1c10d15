import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const ThreadsScreen = createPrefetchedScreen('ThreadsScreen');

export default function ThreadsRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('chat.title')}>
      <ThreadsScreen />
    </RequireAccount>
  );
}
