import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import Notice from '../ui/Notice';

/** Explains why an action is disabled. Renders nothing while online. */
export default function OfflineNotice({ message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t('app.offline')}
      message={message ?? t('app.offlineAction')}
    />
  );
}
