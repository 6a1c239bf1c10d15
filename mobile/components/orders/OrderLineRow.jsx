import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { getLineValue } from '@fyeka/domain/quote';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { joinDetails } from '../../lib/joinDetails';
import { formatLineTitle } from '../../lib/orderText';
import ProductPicture from '../shop/ProductPicture';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A `line` of an order or a parcel. */
export default function OrderLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const details = joinDetails([
    t('orders.line.unitPrice', { price: line.unitPrice, unit: t(`units.name.${line.unit}`) }),
    line.returnedQty > 0 && t('orders.line.returned', { qty: line.returnedQty }),
  ]);
  const row = (
    <Row gap="md">
      <ProductPicture
        image={line.image}
        categoryId={line.categoryId}
        seed={line.productId}
        size={SIZES.touch}
      />
      <Column flex>
        <Text>{`${formatNumber(line.qty)} × ${formatLineTitle(line)}`}</Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" color="secondary">
            {details}
          </Text>
          <Text variant="bodyStrong">{formatMoney(getLineValue(line))}</Text>
        </Row>
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
