import { getCampaignPhase, getNextCutAmount, getPurchaseDeadline } from '@fyeka/domain/slash';

import { useAccount } from '../../hooks/useAccount';
import { useServerTime } from '../../hooks/useServerTime';
import Column from '../ui/Column';
import Screen from '../ui/Screen';
import CampaignHero from './CampaignHero';
import CampaignPriceCard from './CampaignPriceCard';
import CutFeedback from './CutFeedback';
import HelperFooter from './HelperFooter';
import HelperList from './HelperList';
import OwnerActions from './OwnerActions';
import OwnerFooter from './OwnerFooter';

/** One screen for the owner and for helpers. `cuts` is the query of the campaign's cuts. */
export default function CampaignView({ campaign, cuts }) {
  const { uid } = useAccount();
  const now = useServerTime([campaign.expiresAt, getPurchaseDeadline(campaign)]);
  const phase = getCampaignPhase(campaign, now);
  const isOwner = campaign.profileId === uid;
  const isActive = phase === 'active';
  const isSetAside = isOwner && (isActive || phase === 'buyable');

  const footer = isOwner ? (
    <OwnerFooter campaign={campaign} phase={phase} />
  ) : (
    <HelperFooter campaign={campaign} phase={phase} cuts={cuts.data} />
  );

  return (
    <Column flex>
      <Screen
        header={<CampaignHero campaign={campaign} phase={phase} isOwner={isOwner} />}
        footer={footer}
      >
        <CampaignPriceCard campaign={campaign} isSetAside={isSetAside} />
        {(isActive || campaign.cutCount > 0) && (
          <HelperList query={cuts} nextCutAmount={isActive ? getNextCutAmount(campaign) : null} />
        )}
        {isSetAside && <OwnerActions campaign={campaign} isActive={isActive} />}
      </Screen>
      <CutFeedback price={campaign.currentPrice} />
    </Column>
  );
}
