import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDeliveryAddress } from '../../lib/orderText';
import AddAddressButton from '../addresses/AddAddressButton';
import AddressFormSheet from '../addresses/AddressFormSheet';
import { getAddressTitle } from '../addresses/getAddressTitle';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import OptionCard from '../ui/OptionCard';
import Sheet from '../ui/Sheet';

export default function DeliveryAddress({ delivery }) {
  const { t } = useTranslation();
  const { query, addresses, address, selectAddress } = delivery;
  const [isListOpen, setIsListOpen] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (query.isLoading) return <ListSkeleton rowCount={1} />;

  function handleSelect(addressId) {
    selectAddress(addressId);
    setIsFormOpen(false);
    setIsListOpen(false);
  }

  const openForm = () => setIsFormOpen(true);
  const formSheet = isFormOpen && (
    <AddressFormSheet onSaved={handleSelect} onClose={() => setIsFormOpen(false)} />
  );

  if (!address) {
    return (
      <Card>
        <ListItem
          icon="add"
          title={t('checkout.addAddress')}
          subtitle={t('checkout.addAddressHint')}
          onPress={openForm}
        />
        {formSheet}
      </Card>
    );
  }

  return (
    <Card>
      <ListItem
        leading={<Icon name="location" size="lg" color="brand" />}
        title={getAddressTitle(address)}
        subtitle={formatDeliveryAddress(address)}
        action={
          <Button variant="link" label={t('common.change')} onPress={() => setIsListOpen(true)} />
        }
      />
      <Sheet
        visible={isListOpen}
        title={t('checkout.deliverTo')}
        onClose={() => setIsListOpen(false)}
        footer={
          <AddAddressButton
            variant="secondary"
            addressCount={addresses.length}
            onPress={openForm}
          />
        }
      >
        <Column gap="sm" role="radiogroup" aria-label={t('checkout.deliverTo')}>
          {addresses.map((option) => (
            <OptionCard
              key={option.id}
              icon="location-outline"
              title={getAddressTitle(option)}
              subtitle={formatDeliveryAddress(option)}
              selected={option === address}
              onPress={() => handleSelect(option.id)}
            />
          ))}
        </Column>
        {formSheet}
      </Sheet>
    </Card>
  );
}
