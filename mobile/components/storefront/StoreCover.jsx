import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GRADIENTS, SPACE } from '../../constants/theme';
import { resolveMediaUrl } from '../../lib/mediaUrls';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Picture from '../ui/Picture';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

const BANNER_HEIGHT = 168;
const CARD_OVERLAP = 32;

function Banner({ store: { banner, brand, name, isOfficial } }) {
  if (banner) {
    return (
      <Picture
        source={resolveMediaUrl(banner, 'full')}
        fallback="store"
        radius="none"
        size={BANNER_HEIGHT}
        style={styles.picture}
      />
    );
  }
  return (
    <LinearGradient colors={GRADIENTS.brand} end={{ x: 1, y: 1 }} style={styles.gradient}>
      <Text variant="display" color="inverse" align="center" numberOfLines={2}>
        {(isOfficial && brand) || name}
      </Text>
    </LinearGradient>
  );
}

/** The banner, which extends over the list's padding, and the card that overlaps it. */
export default function StoreCover({ store }) {
  const { t } = useTranslation();
  const { id, name, region, logo, brand, isOfficial } = store;
  return (
    <View>
      <View style={styles.banner}>
        <Banner store={store} />
      </View>
      <Card gap="md">
        <Row gap="md">
          <Avatar name={name} source={resolveMediaUrl(logo)} size={56} />
          <Column flex gap="xs">
            <Text variant="heading">{name}</Text>
            {isOfficial && (
              <Pill
                icon="shield-checkmark"
                label={brand ? t('storefront.officialBrand', { brand }) : t('storefront.official')}
              />
            )}
            <Row gap="xs">
              <Icon name="location-outline" size="xs" color="secondary" />
              <Text variant="caption" color="secondary">
                {region}
              </Text>
            </Row>
          </Column>
        </Row>
        <Button
          variant="secondary"
          size="small"
          icon="list-outline"
          label={t('storefront.quickOrder')}
          onPress={() => router.push(`/quick-order?storeId=${id}`)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: -SPACE.lg, marginHorizontal: -SPACE.lg, marginBottom: -CARD_OVERLAP },
  picture: { width: '100%' },
  gradient: {
    minHeight: BANNER_HEIGHT,
    justifyContent: 'center',
    padding: SPACE.lg,
    paddingBottom: SPACE.lg + CARD_OVERLAP,
  },
});
