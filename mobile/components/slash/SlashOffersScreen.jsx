import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSlashOffers } from '../../hooks/useSlash';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import Notice from '../ui/Notice';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import HowItWorksButton from './HowItWorksButton';
import OfferTile from './OfferTile';

export default function SlashOffersScreen() {
  const { t } = useTranslation();
  const offers = useSlashOffers();
  return (
    <Screen
      scroll={false}
      width="wide"
      header={
        <Header
          title={t('slash.offers.title')}
          fallbackHref="/deals"
          actions={<HowItWorksButton />}
        />
      }
    >
      <PagedList
        grid
        query={offers}
        header={<Notice tone="slash" icon="cut" message={t('slash.pitch')} />}
        renderItem={({ item }) => <OfferTile offer={item} />}
        empty={
          <EmptyState
            illustration="scissors"
            tone="slash"
            title={t('slash.offers.empty')}
            actionLabel={t('slash.offers.seeDeals')}
            onAction={() => router.dismissTo('/deals')}
          />
        }
      />
    </Screen>
  );
}
