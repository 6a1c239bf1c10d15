import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function OfflineState({ message }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      tone="transit"
      title={t('ui.offline.title')}
      message={message ?? t('ui.offline.message')}
    />
  );
}
