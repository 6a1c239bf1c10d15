import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { ACCOUNT_STEP_ROUTES } from '../../hooks/useRequireAccount';
import { useMyCampaigns } from '../../hooks/useSlash';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import CampaignCard from './CampaignCard';
import HowItWorksButton from './HowItWorksButton';
import SlashCodeForm from './SlashCodeForm';

export default function MySlashesScreen() {
  const { t } = useTranslation();
  const { uid, isLoading } = useAccount();
  const campaigns = useMyCampaigns();
  const header = (
    <Header title={t('slash.mine.title')} fallbackHref="/deals" actions={<HowItWorksButton />} />
  );

  if (!uid && !isLoading) {
    return (
      <Screen header={header}>
        <SlashCodeForm />
        <EmptyState
          illustration="scissors"
          tone="slash"
          title={t('slash.mine.guestTitle')}
          actionLabel={t('account.requirement.signIn.action')}
          onAction={() => router.navigate(ACCOUNT_STEP_ROUTES.signIn)}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={campaigns}
        header={<SlashCodeForm />}
        renderItem={({ item }) => <CampaignCard campaign={item} />}
        empty={
          <EmptyState
            illustration="scissors"
            tone="slash"
            title={t('slash.mine.emptyTitle')}
            message={t('slash.pitch')}
            actionLabel={t('slash.seeOffers')}
            onAction={() => router.push('/slash/offers')}
          />
        }
      />
    </Screen>
  );
}
