import { useTranslation } from 'react-i18next';

import { callPhone } from '../../lib/callPhone';
import Button from '../ui/Button';

export default function CallBuyerButton({ phone }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="call-outline"
      label={t('fulfilment.callBuyer')}
      onPress={() => callPhone(phone)}
    />
  );
}
