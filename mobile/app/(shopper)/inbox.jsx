import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const InboxScreen = createPrefetchedScreen('InboxScreen');

export default function InboxRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('inbox.title')}>
      <InboxScreen />
    </RequireAccount>
  );
}
