import { findDefaultAddress } from '@fyeka/domain/address';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddresses } from '../../hooks/useAddresses';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import { showToast } from '../ui/showToast';
import AddAddressButton from './AddAddressButton';
import AddressCard from './AddressCard';
import AddressFormSheet from './AddressFormSheet';

export default function AddressesScreen() {
  const { t } = useTranslation();
  const query = useAddresses();
  // Null while the form is closed; its `address` is null for a new one.
  const [editor, setEditor] = useState(null);

  function handleSaved() {
    setEditor(null);
    showToast(t('addresses.saved'));
  }

  return (
    <Screen
      width="form"
      header={<Header title={t('addresses.title')} fallbackHref="/profile" />}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <AddAddressButton
            addressCount={query.data.length}
            onPress={() => setEditor({ address: null })}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        empty={
          <EmptyState
            illustration="address"
            title={t('addresses.empty.title')}
            message={t('addresses.empty.message')}
          />
        }
      >
        {(addresses) =>
          addresses.map((address) => (
            <AddressCard
              key={address.id}
              address={address}
              isDefault={address === findDefaultAddress(addresses)}
              onEdit={() => setEditor({ address })}
            />
          ))
        }
      </QueryView>
      {editor && (
        <AddressFormSheet
          address={editor.address}
          onSaved={handleSaved}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
