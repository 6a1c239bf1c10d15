import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

/** Shows an icon, because a browser can't download an illustration while it is offline. */
export default function OfflineState({ message }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="transit"
      title={t('ui.offline.title')}
      message={message ?? t('ui.offline.message')}
    />
  );
}
