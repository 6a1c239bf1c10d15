import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeleteListing, useSetListingHidden } from '../../hooks/useListings';
import Button from '../ui/Button';
import Card from '../ui/Card';
import { confirmAction } from '../ui/confirmAction';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import { showToast } from '../ui/showToast';
import HiddenNotice from './HiddenNotice';
import ListingSummary from './ListingSummary';

function ListingActions({ listing, onChangeStock }) {
  const { t } = useTranslation();
  const { id: productId, title, active, hiddenBy } = listing;
  const setHidden = useSetListingHidden((_result, { isHidden }) =>
    showToast(t(isHidden ? 'listings.hidden' : 'listings.shown')),
  );
  const deleteListing = useDeleteListing(() => showToast(t('listings.delete.done')));

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('listings.delete.title'),
      message: t('listings.delete.message', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteListing.run({ productId });
  }

  return (
    <Row>
      <Button
        flex
        variant="secondary"
        size="small"
        label={t('listings.stock.change')}
        onPress={() => onChangeStock(listing)}
      />
      {hiddenBy !== 'operator' && (
        <Button
          variant="secondary"
          size="small"
          label={t(active ? 'listings.hide' : 'listings.show')}
          loading={setHidden.isPending}
          onPress={() => setHidden.run({ productId, isHidden: active })}
        />
      )}
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={t('listings.delete.action')}
        disabled={deleteListing.isPending}
        onPress={confirmDelete}
      />
    </Row>
  );
}

export default function SellerListingCard({ listing, onChangeStock }) {
  // The key drops a pending action's state when the list recycles this card for another listing.
  const footer = (
    <>
      {listing.hiddenBy === 'operator' && (
        <HiddenNotice hiddenBy="operator" reason={listing.hiddenReason} />
      )}
      <ListingActions key={listing.id} listing={listing} onChangeStock={onChangeStock} />
    </>
  );
  return (
    <Card onPress={() => router.push(`/seller/listing/${listing.id}`)} footer={footer}>
      <ListingSummary listing={listing} />
    </Card>
  );
}
