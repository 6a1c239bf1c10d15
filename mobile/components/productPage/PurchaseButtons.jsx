import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useBuyNow } from '../../hooks/useBuyNow';
import { useCartActions } from '../../hooks/useCart';
import { reportError } from '../../lib/errors';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/showToast';
import QuantityPicker from './QuantityPicker';

/** Buy now and Add to cart. With no variant chosen, either one opens a sheet to choose them in. */
export default function PurchaseButtons({ product, selection }) {
  const { t } = useTranslation();
  const { addLines } = useCartActions();
  const buyNow = useBuyNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lines, quote, totalQty } = selection;
  const isEmpty = lines.length === 0;

  function addToCart() {
    if (!addLines(lines)) return;
    showToast(t('product.added', { units: t(`units.count.${product.unit}`, { count: totalQty }) }));
  }

  function submitSelection(purchase) {
    const problem = quote.lines.find((line) => line.problem)?.problem;
    if (isEmpty) {
      setIsSheetOpen(true);
    } else if (problem) {
      reportError(problem);
    } else {
      Keyboard.dismiss();
      setIsSheetOpen(false);
      purchase();
    }
  }

  const renderButtons = (disabled) => (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('product.buyNow')}
        disabled={disabled}
        style={styles.buyNow}
        onPress={() => submitSelection(() => buyNow(...lines))}
      />
      <Button
        label={
          isEmpty
            ? t('product.addToCart')
            : t('product.addAmountToCart', { amount: quote.subtotal })
        }
        disabled={disabled}
        style={styles.addToCart}
        onPress={() => submitSelection(addToCart)}
      />
    </Row>
  );

  return (
    <Column flex>
      {renderButtons(false)}
      <Sheet
        visible={isSheetOpen}
        title={product.title}
        footer={renderButtons(isEmpty)}
        onClose={() => setIsSheetOpen(false)}
      >
        <QuantityPicker product={product} selection={selection} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  buyNow: { flex: 3, paddingHorizontal: SPACE.xs },
  addToCart: { flex: 5, paddingHorizontal: SPACE.xs },
});
