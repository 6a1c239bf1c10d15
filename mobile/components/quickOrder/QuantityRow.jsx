import { getLineId } from '@fyeka/domain/cartLines';
import { MAX_LINE_QTY } from '@fyeka/domain/limits';
import { formatMoney } from '@fyeka/domain/money';
import { getLineValue } from '@fyeka/domain/quote';
import { getAvailableStock } from '@fyeka/domain/stock';
import { useTranslation } from 'react-i18next';

import { useCartLines } from '../../hooks/useCart';
import { joinDetails } from '../../lib/joinDetails';
import { formatLineTitle } from '../../lib/orderText';
import LineAdvice from '../cart/LineAdvice';
import Column from '../ui/Column';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';
import Text from '../ui/Text';

const PRICE_COLORS = { retail: 'secondary', wholesale: 'success', flash: 'slash' };

function LinePrice({ line }) {
  const { t } = useTranslation();
  const { unitPrice, priceSource } = line;
  return (
    <>
      <Text variant="largeStrong">{formatMoney(getLineValue(line))}</Text>
      <Text variant="caption" color={PRICE_COLORS[priceSource]}>
        {joinDetails([
          t('cart.unitPrice', { price: unitPrice }),
          priceSource !== 'retail' && t(`cart.priceSource.${priceSource}`),
        ])}
      </Text>
    </>
  );
}

/** The quantity field of `product`, or of its `variant`, with the price that the quantity gets. */
export default function QuantityRow({ product, variant, pricedLines, onChangeLine }) {
  const { t } = useTranslation();
  const item = { productId: product.id, variantId: variant?.id ?? null };
  const lineId = getLineId(item);
  const line = pricedLines.find(({ id }) => id === lineId);
  const cartQty = useCartLines().find(({ id }) => id === lineId)?.qty;
  const lastQty = product.lastQtys?.[lineId];
  const availableQty = getAvailableStock(product, item.variantId);
  const name = formatLineTitle({ title: product.title, variantName: variant?.name });
  const changeQty = (qty) => onChangeLine({ ...item, qty });
  const hints = [
    !line && availableQty > 0 && t('listings.stock.count', { stock: availableQty }),
    lastQty && t('quickOrder.lastQty', { qty: lastQty }),
    cartQty && t('quickOrder.cartQty', { qty: cartQty }),
  ].filter(Boolean);

  return (
    <>
      <Row>
        <Column flex>
          {variant && <Text variant="bodyStrong">{variant.name}</Text>}
          {line?.unitPrice > 0 && <LinePrice line={line} />}
          {hints.map((hint) => (
            <Text key={hint} variant="caption" color="secondary">
              {hint}
            </Text>
          ))}
        </Column>
        {availableQty > 0 || line ? (
          <Stepper
            label={t('cart.quantityOf', { name })}
            value={line?.qty ?? 0}
            min={0}
            max={MAX_LINE_QTY}
            onChange={changeQty}
          />
        ) : (
          <Pill tone="neutral" label={t('listings.status.soldOut')} />
        )}
      </Row>
      {line && (
        <LineAdvice line={line} lines={pricedLines} product={product} onChangeQty={changeQty} />
      )}
    </>
  );
}
