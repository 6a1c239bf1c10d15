import { canBuyCampaign, getPurchaseDeadline } from '@fyeka/domain/slash';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { useCampaign } from '../../hooks/useSlash';
import Notice from '../ui/Notice';

/** Leads from a cancelled line to its campaign while that can be bought. Order again pays retail. */
export default function ReopenedSlashNotice({ campaignId }) {
  const { t } = useTranslation();
  const campaign = useCampaign(campaignId).data;
  const deadline = campaign && getPurchaseDeadline(campaign);
  const now = useServerTime([deadline]);
  if (!campaign || !canBuyCampaign(campaign, now)) return null;

  return (
    <Notice
      tone="slash"
      icon="cut"
      message={t('slash.reopened', { price: campaign.currentPrice, deadline })}
      actionLabel={t('slash.offer.open')}
      onAction={() => router.push(`/slash/${campaignId}`)}
    />
  );
}
