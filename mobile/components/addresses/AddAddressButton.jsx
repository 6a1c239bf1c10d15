import { MAX_ADDRESSES } from '@fyeka/domain/address';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Notice from '../ui/Notice';

export default function AddAddressButton({ addressCount, ...props }) {
  const { t } = useTranslation();
  if (addressCount >= MAX_ADDRESSES) {
    return <Notice tone="neutral" message={t('addresses.limit', { limit: MAX_ADDRESSES })} />;
  }
  return <Button icon="add" label={t('addresses.add')} {...props} />;
}
