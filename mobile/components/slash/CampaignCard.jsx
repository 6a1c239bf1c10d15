import { formatMoney } from '@fyeka/domain/money';
import { getCampaignPhase, getPurchaseDeadline } from '@fyeka/domain/slash';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { getServerTime } from '../../lib/clock';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Countdown from '../ui/Countdown';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CampaignProgress from './CampaignProgress';

const PHASE_TONES = { active: 'slash', buyable: 'success', purchased: 'brand', closed: 'neutral' };

export default function CampaignCard({ campaign }) {
  const { t } = useTranslation();
  const { title, currentPrice, startPrice, expiresAt } = campaign;
  const purchaseDeadline = getPurchaseDeadline(campaign);
  const phase = getCampaignPhase(campaign, useServerTime([expiresAt, purchaseDeadline]));
  const count = campaign.helpersNeeded - campaign.cutCount;
  const status = phase === 'active' ? t('slash.friendsToGo', { count }) : t(`slash.phase.${phase}`);
  const endsAt = { active: expiresAt, buyable: purchaseDeadline }[phase];

  return (
    <Card
      label={`${title}, ${formatMoney(currentPrice)}, ${status}`}
      onPress={() => router.push(`/slash/${campaign.id}`)}
    >
      <Row gap="md">
        <ProductPicture image={campaign.image} categoryId={campaign.categoryId} size={56} />
        <Column flex>
          <Text numberOfLines={2}>{title}</Text>
          <Row wrap>
            <Text variant="figure" color={phase === 'closed' ? 'secondary' : 'slash'}>
              {formatMoney(currentPrice)}
            </Text>
            {currentPrice < startPrice && (
              <Text variant="caption" color="secondary" strikethrough>
                {formatMoney(startPrice)}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {phase === 'active' && <CampaignProgress campaign={campaign} />}
      <Row wrap justify="space-between">
        <Pill tone={PHASE_TONES[phase]} label={status} />
        {endsAt ? <Countdown endsAt={endsAt} getTime={getServerTime} /> : null}
      </Row>
    </Card>
  );
}
