import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function ErrorState({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      tone="waiting"
      title={t('ui.error.title')}
      message={message ?? t('ui.error.message')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
