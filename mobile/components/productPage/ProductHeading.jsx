import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/joinDetails';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The title above the rating and `stockText`. */
export default function ProductHeading({ product, stockText }) {
  const { t } = useTranslation();
  const { title, ratingAvg, ratingCount } = product;
  const isRated = ratingCount > 0;
  const ratingFacts = isRated
    ? [ratingAvg.toFixed(1), t('product.reviewCount', { count: ratingCount })]
    : [];
  return (
    <Column gap="xxs">
      <Text variant="title">{title}</Text>
      <Row gap="xs">
        {isRated && <Icon name="star" size="xs" color="slash" />}
        <Text flex color="secondary">
          {joinDetails([...ratingFacts, stockText])}
        </Text>
      </Row>
    </Column>
  );
}
