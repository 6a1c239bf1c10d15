import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import NotificationSettingsScreen from '../../components/inbox/NotificationSettingsScreen';

export default function NotificationSettingsRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('inbox.settings.title')}>
      <NotificationSettingsScreen />
    </RequireAccount>
  );
}
