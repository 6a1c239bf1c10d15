import { formatPhone } from '@fyeka/domain/phone';
import { useTranslation } from 'react-i18next';

import { useDeleteAddress, useSaveAddress } from '../../hooks/useAddresses';
import { formatDeliveryAddress } from '../../lib/orderText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import { confirmAction } from '../ui/confirmAction';
import IconButton from '../ui/IconButton';
import ListItem from '../ui/ListItem';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import { getAddressTitle } from './getAddressTitle';

export default function AddressCard({ address, isDefault, onEdit }) {
  const { t } = useTranslation();
  const saveAddress = useSaveAddress();
  const deleteAddress = useDeleteAddress();
  const title = getAddressTitle(address);

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('addresses.deleteTitle'),
      message: t('addresses.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAddress.run(address.id);
  }

  return (
    <Card gap="none">
      <ListItem
        icon="location"
        title={title}
        subtitle={`${formatDeliveryAddress(address)}\n${formatPhone(address.phone)}`}
      />
      <Row gap="none">
        <Row flex>
          {isDefault ? (
            <Pill icon="checkmark" label={t('addresses.default')} />
          ) : (
            <Button
              variant="link"
              label={t('addresses.makeDefault')}
              loading={saveAddress.isPending}
              onPress={() => saveAddress.run({ ...address, isDefault: true })}
            />
          )}
        </Row>
        <IconButton
          icon="create-outline"
          color="brand"
          label={`${t('common.edit')}: ${title}`}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`${t('common.delete')}: ${title}`}
          disabled={deleteAddress.isPending}
          onPress={confirmDelete}
        />
      </Row>
    </Card>
  );
}
