import { getPurchaseDeadline } from '@fyeka/domain/slash';
import { getOfferStatus } from '@fyeka/domain/slashRule';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useIsSlashEnabled, useMyLiveCampaigns } from '../../hooks/useSlash';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import StartSlashButton from './StartSlashButton';

function OfferLayout({ title, subtitle, children }) {
  return (
    <Card tone="slash">
      <Row wrap gap="md" justify="flex-end">
        <Icon name="cut" size="lg" color="slash" />
        <Column style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        </Column>
        {children}
      </Row>
    </Card>
  );
}

/** Offers to start a campaign on `product`, or opens the shopper's live one. `rule` may be null. */
export default function SlashOfferCard({ product, rule, variantId }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const isOnline = useIsOnline();
  const isEnabled = useIsSlashEnabled();
  const campaigns = useMyLiveCampaigns({ enabled: Boolean(rule) }).data ?? [];
  const now = useServerTime(campaigns.map(getPurchaseDeadline));
  const ownCampaign = campaigns.find(
    (campaign) => campaign.productId === product.id && now < getPurchaseDeadline(campaign),
  );

  if (ownCampaign) {
    return (
      <OfferLayout
        title={t('slash.offer.running', { price: ownCampaign.currentPrice })}
        subtitle={t('slash.progress', { replace: ownCampaign })}
      >
        <Button
          variant="slash"
          size="small"
          label={t('slash.offer.open')}
          onPress={() => router.push(`/slash/${ownCampaign.id}`)}
        />
      </OfferLayout>
    );
  }
  const isOwnStore = profile?.storeId === product.storeId;
  if (!isEnabled || isOwnStore || getOfferStatus(product, rule) !== 'open') return null;

  return (
    <OfferLayout
      title={t('slash.offer.title', { price: rule.floorPrice })}
      subtitle={
        isOnline ? t('slash.offer.terms', { count: rule.helpersNeeded }) : t('slash.offline')
      }
    >
      <StartSlashButton product={product} variantId={variantId} />
    </OfferLayout>
  );
}

const styles = StyleSheet.create({
  // Below this width the button wraps to its own line.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
