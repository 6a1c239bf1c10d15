import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAlertPermission } from '../../hooks/useAlertPermission';
import Notice from '../ui/Notice';
import AlertPermissionOffer from './AlertPermissionOffer';

/** Says why this device shows no alerts, and how to get them. Renders nothing if it shows them. */
export default function AlertPermissionNotice() {
  const { t } = useTranslation();
  const { permission } = useAlertPermission();
  if (permission === 'unavailable') {
    return <Notice icon="phone-portrait-outline" message={t('inbox.permission.unavailable')} />;
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="waiting"
        icon="notifications-off-outline"
        message={t('inbox.permission.denied')}
        actionLabel={t('inbox.permission.openSettings')}
        onAction={() => Linking.openSettings()}
      />
    );
  }
  return <AlertPermissionOffer topic="all" />;
}
