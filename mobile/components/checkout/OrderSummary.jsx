import { groupBy } from '@fyeka/domain/collections';
import { formatMoney } from '@fyeka/domain/money';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getLineName } from '../cart/getLineName';
import LineAdvice from '../cart/LineAdvice';
import PricePill from '../cart/PricePill';
import QuoteRows from '../cart/QuoteRows';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

const PICTURE_SIZE = 48;

function SummaryLine({ line, catalog }) {
  const { t } = useTranslation();
  const product = catalog.products[line.productId];
  return (
    <Row gap="md">
      <ProductPicture
        image={product?.images[0]}
        categoryId={product?.categoryId}
        size={PICTURE_SIZE}
      />
      <Column flex gap="xxs">
        <Row wrap gap="xs">
          <Text variant="bodyStrong">{catalog.stores[line.storeId]?.name}</Text>
          <PricePill priceSource={line.priceSource} />
        </Row>
        <Text variant="caption" color="secondary">
          {t('checkout.line', { qty: line.qty, name: getLineName(line, catalog) })}
        </Text>
      </Column>
    </Row>
  );
}

/** `pricing` is the result of `useCartQuote`. */
export default function OrderSummary({ pricing, onChangeLineQty }) {
  const { t } = useTranslation();
  const { quote, catalog, hasDelivery } = pricing;
  const linesInStoreOrder = [...groupBy(quote.lines, (line) => line.storeId).values()].flat();
  return (
    <Card>
      {linesInStoreOrder.map((line) => (
        <Fragment key={line.id}>
          <SummaryLine line={line} catalog={catalog} />
          <LineAdvice
            line={line}
            lines={quote.lines}
            product={catalog.products[line.productId]}
            onChangeQty={(qty) => onChangeLineQty(line.id, qty)}
          />
        </Fragment>
      ))}
      <QuoteRows quote={quote} hasDelivery={hasDelivery} />
      <Divider />
      <ValueRow variant="total" label={t('cart.totals.total')} value={formatMoney(quote.total)} />
    </Card>
  );
}
