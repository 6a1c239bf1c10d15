import { formatNumber } from '@fyeka/domain/money';
import { STAR_VALUES } from '@fyeka/domain/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Stars from '../ui/Stars';
import Text from '../ui/Text';

export default function RatingBreakdown({ product }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, ratingCounts } = product;
  return (
    <Card>
      <Row gap="lg">
        <Column gap="xs" align="center">
          <Text variant="display">{ratingAvg.toFixed(1)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" color="secondary">
            {t('product.reviewCount', { count: ratingCount })}
          </Text>
        </Column>
        <Column flex gap="xs">
          {STAR_VALUES.map((stars) => (
            <Row key={stars}>
              <Text variant="captionStrong">{stars}</Text>
              <Column flex>
                <ProgressBar
                  color="slash"
                  value={ratingCounts[stars - 1]}
                  max={ratingCount}
                  label={t('reviews.stars', { count: stars })}
                />
              </Column>
              <Text variant="caption" color="secondary" align="right" style={styles.count}>
                {formatNumber(ratingCounts[stars - 1])}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: SPACE.xl },
});
