import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useModerateListing } from '../../hooks/useListings';
import Button from '../ui/Button';
import Card from '../ui/Card';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';
import ListingSummary from './ListingSummary';

function UnhideButton({ productId }) {
  const { t } = useTranslation();
  const moderate = useModerateListing(() => showToast(t('listings.moderation.restored')));
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('listings.moderation.unhide')}
      loading={moderate.isPending}
      onPress={() => moderate.run({ productId, isHidden: false })}
    />
  );
}

export default function ModeratedListingCard({ listing, onHide }) {
  const { t } = useTranslation();
  const isModerated = listing.hiddenBy === 'operator';
  const footer = isModerated ? (
    <UnhideButton key={listing.id} productId={listing.id} />
  ) : (
    <Button
      variant="secondary"
      size="small"
      icon="eye-off-outline"
      label={t('listings.hide')}
      onPress={() => onHide(listing)}
    />
  );
  return (
    <Card
      onPress={listing.active ? () => router.push(`/product/${listing.id}`) : undefined}
      footer={footer}
    >
      <ListingSummary listing={listing} />
      {isModerated && <Text color="danger">{listing.hiddenReason}</Text>}
    </Card>
  );
}
