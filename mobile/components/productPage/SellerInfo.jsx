import { getDeliveryFee } from '@fyeka/domain/delivery';
import { RETURN_WINDOW_DAYS } from '@fyeka/domain/limits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDefaultRegion } from '../../hooks/useAddresses';
import { useShopConfig } from '../../hooks/useShopConfig';
import { resolveMediaUrl } from '../../lib/mediaUrls';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import ListItem from '../ui/ListItem';
import Row from '../ui/Row';
import Text from '../ui/Text';

function TermRow({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size="sm" color="secondary" />
      <Text flex color="secondary">
        {text}
      </Text>
    </Row>
  );
}

/** The store, its delivery fee and the buyer guarantee. */
export default function SellerInfo({ store }) {
  const { t } = useTranslation();
  const settings = useShopConfig().data?.settings;
  const buyerRegion = useDefaultRegion();
  const region = buyerRegion ?? store.region;

  return (
    <Column gap="sm">
      <ListItem
        leading={<Avatar name={store.name} source={resolveMediaUrl(store.logo)} />}
        title={store.name}
        subtitle={
          store.isOfficial ? `${t('product.officialStore')} · ${store.region}` : store.region
        }
        trailing={store.isOfficial && <Icon name="shield-checkmark" color="brand" />}
        onPress={() => router.push(`/store/${store.id}`)}
      />
      {settings && (
        <TermRow
          icon="bicycle-outline"
          text={t(buyerRegion ? 'product.deliveryTo' : 'product.deliveryWithin', {
            region,
            fee: getDeliveryFee(settings, store.region, region),
          })}
        />
      )}
      <TermRow icon="refresh-outline" text={t('product.guarantee', { days: RETURN_WINDOW_DAYS })} />
    </Column>
  );
}
