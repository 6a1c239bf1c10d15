import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOwnListing } from '../../hooks/useListings';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import ListingForm from './ListingForm';

function ExistingListing({ productId }) {
  const { t } = useTranslation();
  const listing = useOwnListing(productId);
  if (listing.data) return <ListingForm product={listing.data} />;
  return (
    <Screen
      header={<Header title={t('listings.editor.editTitle')} fallbackHref="/seller/listings" />}
    >
      <QueryView query={listing} />
    </Screen>
  );
}

export default function ListingEditorScreen() {
  const { id } = useLocalSearchParams();
  return id === 'new' ? <ListingForm /> : <ExistingListing key={id} productId={id} />;
}
