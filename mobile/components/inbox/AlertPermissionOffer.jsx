import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../../hooks/useAlertPermission';
import Notice from '../ui/Notice';

/**
 * Offers the system's permission prompt until the user has answered it. `topic` selects the
 * wording: 'messages', 'orders' or 'all'.
 */
export default function AlertPermissionOffer({ topic }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useAlertPermission();
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon="notifications-outline"
      message={t(`inbox.permission.offer.${topic}`)}
      actionLabel={t('inbox.permission.allow')}
      onAction={requestPermission}
    />
  );
}
