import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const NotificationSettingsScreen = createPrefetchedScreen('NotificationSettingsScreen');

export default function NotificationSettingsRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('inbox.settings.title')}>
      <NotificationSettingsScreen />
    </RequireAccount>
  );
}
