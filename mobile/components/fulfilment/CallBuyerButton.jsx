import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { reportError, ServerError } from '../../lib/errors';
import Button from '../ui/Button';

export default function CallBuyerButton({ phone }) {
  const { t } = useTranslation();
  const openDialer = () =>
    openURL(`tel:${phone}`).catch((error) =>
      reportError(new ServerError({ reason: 'callNotStarted', phone }, error)),
    );
  return (
    <Button
      variant="secondary"
      size="small"
      icon="call-outline"
      label={t('fulfilment.callBuyer')}
      onPress={openDialer}
    />
  );
}
