import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import CampaignProgress from './CampaignProgress';
import CountingPrice from './CountingPrice';

export default function CampaignPriceCard({ campaign, isSetAside }) {
  const { t } = useTranslation();
  const { title, variantName, startPrice, currentPrice, floorPrice } = campaign;
  const amount = startPrice - currentPrice;

  return (
    <Card gap="md">
      <Touchable role="link" onPress={() => router.push(`/product/${campaign.productId}`)}>
        <Row gap="md">
          <ProductPicture image={campaign.image} categoryId={campaign.categoryId} size={76} />
          <Column flex>
            <Text numberOfLines={2}>{title}</Text>
            {variantName ? (
              <Text variant="captionStrong" color="secondary">
                {variantName}
              </Text>
            ) : null}
            <CountingPrice isFitted variant="display" price={currentPrice} />
            <Text variant="caption" color="secondary">
              {amount > 0 ? t('slash.cutSoFar', { amount }) : t('slash.noCuts')}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Column gap="sm">
        <CampaignProgress campaign={campaign} />
        <Row justify="space-between" align="flex-start">
          <Text variant="caption" color="secondary">
            {t('slash.startPrice', { price: startPrice })}
          </Text>
          <Text variant="captionStrong" align="right">
            {t('slash.floorPrice', { price: floorPrice })}
          </Text>
        </Row>
        {isSetAside && (
          <Row gap="xs">
            <Icon name="lock-closed" size="xs" color="success" />
            <Text variant="captionStrong" color="success">
              {t('slash.setAside')}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}
