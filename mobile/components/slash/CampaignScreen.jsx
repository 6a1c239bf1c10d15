import { isSlashCode } from '@fyeka/domain/slash';
import { normalizeCode } from '@fyeka/domain/text';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCampaign, useCuts, useSlashCodeLookup } from '../../hooks/useSlash';
import { getErrorMessage } from '../../lib/errors';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import CampaignView from './CampaignView';

const LOOKUP_REFUSALS = ['slashCodeNotFound', 'rateLimited'];

function CampaignNotFound({ message }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('slash.notFound')}
      message={message}
      actionLabel={t('slash.code.type')}
      onAction={() => router.replace('/slash')}
    />
  );
}

/** The route's `id` is a campaign's id or its short code. */
export default function CampaignScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const code = isSlashCode(normalizeCode(id)) ? normalizeCode(id) : null;
  const lookup = useSlashCodeLookup(code);
  const campaignId = code ? lookup.data?.campaignId : id;
  const campaign = useCampaign(campaignId);
  const cuts = useCuts(campaignId);

  if (campaign.data) return <CampaignView key={campaignId} campaign={campaign.data} cuts={cuts} />;

  return (
    <Screen header={<Header title={t('slash.title')} />}>
      {LOOKUP_REFUSALS.includes(lookup.error?.reason) ? (
        <CampaignNotFound message={getErrorMessage(lookup.error)} />
      ) : (
        <QueryView
          query={campaignId ? campaign : lookup}
          empty={<CampaignNotFound message={t('app.notFoundMessage')} />}
        />
      )}
    </Screen>
  );
}
