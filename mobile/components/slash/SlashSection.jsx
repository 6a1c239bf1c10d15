import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsSlashEnabled, useMyLiveCampaigns, useSlashOffers } from '../../hooks/useSlash';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import ScrollRow from '../ui/ScrollRow';
import SectionHeader from '../ui/SectionHeader';
import CampaignCard from './CampaignCard';
import OfferTile from './OfferTile';

// Each tile downloads a picture, also when it is scrolled out of view.
const MAX_TILE_COUNT = 6;

function OfferStrip() {
  const { t } = useTranslation();
  const offers = useSlashOffers();
  // The Deals screen already says that the app is offline.
  if (!offers.data && offers.fetchStatus === 'paused') return null;
  return (
    <>
      <SectionHeader
        title={t('slash.offers.title')}
        onAction={() => router.push('/slash/offers')}
      />
      <QueryView
        query={offers}
        skeleton={<ListSkeleton rowCount={1} />}
        empty={<Notice tone="neutral" icon="cut-outline" message={t('slash.offers.empty')} />}
      >
        {(items) => (
          <ScrollRow>
            {items.slice(0, MAX_TILE_COUNT).map((offer) => (
              <OfferTile key={offer.id} offer={offer} style={styles.tile} />
            ))}
          </ScrollRow>
        )}
      </QueryView>
    </>
  );
}

function LiveCampaigns() {
  const { t } = useTranslation();
  const campaigns = useMyLiveCampaigns().data ?? [];
  const openMySlashes = () => router.push('/slash');
  return (
    <>
      {campaigns.length > 0 && (
        <SectionHeader title={t('slash.mine.title')} onAction={openMySlashes} />
      )}
      {campaigns.map((campaign) => (
        <CampaignCard key={campaign.id} campaign={campaign} />
      ))}
      <Card>
        <ListItem
          icon="keypad-outline"
          tone="slash"
          title={t('slash.code.title')}
          subtitle={t('slash.code.hint')}
          onPress={openMySlashes}
        />
      </Card>
    </>
  );
}

/** The slash offers and the shopper's live campaigns, for the Deals tab. */
export default function SlashSection() {
  const isEnabled = useIsSlashEnabled();
  if (!isEnabled) return null;
  return (
    <Column gap="md">
      <OfferStrip />
      <LiveCampaigns />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: 148 },
});
