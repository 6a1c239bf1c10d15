import { MAX_PARCELS_PER_SHIPMENT, MAX_REFERENCE_LENGTH } from '@fyeka/domain/limits';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshParcels, useSellerParcels } from '../../hooks/useFulfilment';
import { useSearchText } from '../../hooks/useSearchText';
import { useSelection } from '../../hooks/useSelection';
import { PARCEL_QUEUES } from '../../lib/fulfilment';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import QueueTabs from './QueueTabs';
import SelectionBar from './SelectionBar';
import SellerParcelCard from './SellerParcelCard';
import ShipParcelsSheet from './ShipParcelsSheet';

function NoParcels({ status, isSearching }) {
  const { t } = useTranslation();
  return isSearching ? (
    <EmptyState
      illustration="search"
      title={t('fulfilment.noMatch.title')}
      message={t('fulfilment.noMatch.message')}
    />
  ) : (
    <EmptyState
      illustration="orders"
      title={t('fulfilment.empty.title')}
      message={t(`fulfilment.empty.${status}`)}
    />
  );
}

export default function SellerOrdersScreen() {
  const { t } = useTranslation();
  const { queue } = useLocalSearchParams();
  const status = PARCEL_QUEUES.includes(queue) ? queue : 'confirmed';
  const { text: searchText, typedText, setTypedText } = useSearchText();
  const [parcelsToShip, setParcelsToShip] = useState(null);
  const selection = useSelection(MAX_PARCELS_PER_SHIPMENT);
  const query = useSellerParcels({ status, searchText, isSelecting: selection.isActive });

  const isSearching = searchText !== '';
  const parcels = query.data ?? [];
  const selectableIds = parcels.slice(0, MAX_PARCELS_PER_SHIPMENT).map(({ id }) => id);
  const selectedParcels = parcels.filter(({ id }) => selection.ids.includes(id));
  const canSelect = status === 'confirmed' && !isSearching && parcels.length > 1;

  const header = (
    <>
      <Header
        large
        title={t(selection.isActive ? 'fulfilment.queue.confirmed' : 'tabs.orders')}
        actions={
          (canSelect || selection.isActive) && (
            <Button
              variant="secondary"
              size="small"
              label={t(selection.isActive ? 'common.done' : 'fulfilment.select.start')}
              onPress={selection.isActive ? selection.stop : selection.start}
            />
          )
        }
      >
        {!selection.isActive && (
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder={t('fulfilment.search')}
            autoCapitalize="characters"
            maxLength={MAX_REFERENCE_LENGTH}
          />
        )}
      </Header>
      {!isSearching && !selection.isActive && (
        <QueueTabs value={status} onChange={(value) => router.setParams({ queue: value })} />
      )}
    </>
  );
  const footer = selection.isActive && (
    <SelectionBar
      selectableCount={selectableIds.length}
      selectedCount={selectedParcels.length}
      isLoading={query.isPlaceholderData}
      onToggleAll={(isChecked) => selection.setIds(isChecked ? selectableIds : [])}
      onShip={() => setParcelsToShip(selectedParcels)}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <PagedList
        key={isSearching ? 'search' : status}
        query={query}
        onRefresh={refreshParcels}
        renderItem={({ item }) => (
          <SellerParcelCard
            parcel={item}
            onShip={setParcelsToShip}
            isSelected={selection.ids.includes(item.id)}
            onToggle={selection.isActive ? selection.toggleId : undefined}
          />
        )}
        empty={<NoParcels status={status} isSearching={isSearching} />}
      />
      {parcelsToShip && (
        <ShipParcelsSheet
          parcels={parcelsToShip}
          onShipped={selection.stop}
          onClose={() => setParcelsToShip(null)}
        />
      )}
    </Screen>
  );
}
