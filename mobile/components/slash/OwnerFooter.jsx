import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBuyNow } from '../../hooks/useBuyNow';
import { useCampaignListing } from '../../hooks/useCampaignListing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareLink } from '../../hooks/useShareLink';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

function LiveCampaignActions({ campaign, phase }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const buyNow = useBuyNow();
  const { shareSlash } = useShareLink();
  const { isUnavailable, price } = useCampaignListing(campaign);
  const { id: slashId, productId, variantId } = campaign;

  if (isUnavailable) {
    return <Notice tone="waiting" icon="alert-circle" message={t('slash.listingUnavailable')} />;
  }
  if (phase === 'active') {
    return (
      <Button
        variant="slash"
        icon="share-social"
        label={t('slash.invite')}
        onPress={() => shareSlash(campaign)}
      />
    );
  }
  return (
    <>
      <OfflineNotice />
      <Button
        label={t('slash.buy', { price })}
        disabled={!isOnline}
        onPress={() => buyNow({ productId, variantId, slashId, qty: 1 })}
      />
    </>
  );
}

export default function OwnerFooter({ campaign, phase }) {
  const { t } = useTranslation();
  if (phase === 'purchased') {
    return (
      <Button
        label={t('slash.viewOrder')}
        onPress={() => router.push(`/orders/${campaign.orderId}`)}
      />
    );
  }
  if (phase === 'closed') {
    return <Button label={t('slash.seeOffers')} onPress={() => router.push('/slash/offers')} />;
  }
  return <LiveCampaignActions campaign={campaign} phase={phase} />;
}
