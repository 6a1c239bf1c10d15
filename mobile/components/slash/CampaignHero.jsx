import { getPurchaseDeadline } from '@fyeka/domain/slash';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../lib/clock';
import Countdown from '../ui/Countdown';
import Header from '../ui/Header';
import Hero from '../ui/Hero';
import Row from '../ui/Row';
import Text from '../ui/Text';
import HowItWorksButton from './HowItWorksButton';

function getHeadlineKey(campaign, phase, isOwner) {
  if (phase === 'active') return 'slash.friendsToGo';
  if (phase === 'purchased') return 'slash.headline.purchased';
  if (phase === 'closed') return 'slash.headline.closed';
  if (campaign.status === 'completed') return 'slash.headline.completed';
  return isOwner ? 'slash.headline.expired' : 'slash.headline.closed';
}

export default function CampaignHero({ campaign, phase, isOwner }) {
  const { t } = useTranslation();
  const name = campaign.firstName || t('slash.unnamedFriend');
  const isActive = phase === 'active';
  const hasCountdown = isActive || (phase === 'buyable' && isOwner);

  return (
    <Hero tone="slash" overlap gap="sm">
      <Header
        onHero
        title={isOwner ? t('slash.ownTitle') : t('slash.friendTitle', { name })}
        fallbackHref={isOwner ? '/slash' : '/'}
        actions={<HowItWorksButton variant="onHero" />}
      />
      <Text variant="title" color="inverse" align="center">
        {t(getHeadlineKey(campaign, phase, isOwner), {
          count: campaign.helpersNeeded - campaign.cutCount,
        })}
      </Text>
      {hasCountdown && (
        <Row justify="center" wrap>
          <Text color="inverse">{isActive ? t('slash.endsIn') : t('slash.buyWithin')}</Text>
          <Countdown
            variant="onHero"
            endsAt={isActive ? campaign.expiresAt : getPurchaseDeadline(campaign)}
            getTime={getServerTime}
          />
        </Row>
      )}
    </Hero>
  );
}
