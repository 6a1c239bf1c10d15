import { formatMoney } from '@fyeka/domain/money';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';

import { GRADIENTS } from '../../constants/theme';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { getServerTime } from '../../lib/clock';
import ProductPicture from '../shop/ProductPicture';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Countdown from '../ui/Countdown';
import FittedText from '../ui/FittedText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import DiscountPill from './DiscountPill';
import SaleProgress from './SaleProgress';
import { toSalePreview } from './toSalePreview';

export default function TopDealCard({ sale }) {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  return (
    <Card padded={false} gap="none">
      <LinearGradient colors={GRADIENTS.slash} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <Row wrap padding="md" justify="space-between">
          <Row gap="xs">
            <Icon name="flash" color="inverse" />
            <Text variant="heading" color="inverse">
              {t('deals.topDeal')}
            </Text>
          </Row>
          <Countdown variant="onHero" endsAt={sale.endAt} getTime={getServerTime} />
        </Row>
      </LinearGradient>
      <Column padding="md" gap="md">
        <Row gap="md">
          <ProductPicture
            size={96}
            image={sale.image}
            categoryId={sale.categoryId}
            seed={sale.productId}
          />
          <Column flex gap="xxs">
            <Text variant="large" numberOfLines={2}>
              {sale.title}
            </Text>
            <FittedText variant="title" color="slash">
              {formatMoney(sale.salePrice)}
            </FittedText>
            <Row wrap>
              <Text color="secondary" strikethrough>
                {formatMoney(sale.regularPrice)}
              </Text>
              <DiscountPill sale={sale} solid={false} />
            </Row>
          </Column>
        </Row>
        <SaleProgress sale={sale} />
        <Button
          variant="slash"
          label={t('deals.openDeal')}
          onPress={() => openProduct(toSalePreview(sale))}
        />
      </Column>
    </Card>
  );
}
