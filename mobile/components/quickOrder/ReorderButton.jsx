import { listMissingLines } from '@fyeka/domain/reorder';
import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCartActions, useCartLines } from '../../hooks/useCart';
import { useReorder } from '../../hooks/useReorder';
import Button from '../ui/Button';
import { showToast } from '../ui/showToast';
import ReorderSheet from './ReorderSheet';

/** Puts the lines of `order` in the cart, after showing any that changed. Other props are Button's. */
export default function ReorderButton({ order, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addLines } = useCartActions();
  const cartLines = useCartLines();

  function addToCart({ lines }) {
    const isAdded = addLines(listMissingLines(lines, cartLines));
    if (isAdded) router.dismissTo('/cart');
    return isAdded;
  }

  const reorder = useReorder((plan) => {
    // The buyer may have left this screen while the prices loaded.
    if (plan.changes.length > 0 || !navigation.isFocused()) return;
    if (addToCart(plan)) showToast(t('reorder.nothingChanged'));
  });

  function confirmChanges() {
    reorder.reset();
    addToCart(reorder.data);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('reorder.action')}
        loading={reorder.isPending}
        onPress={() => reorder.run(order)}
        {...props}
      />
      {reorder.data?.changes.length > 0 && (
        <ReorderSheet plan={reorder.data} onConfirm={confirmChanges} onClose={reorder.reset} />
      )}
    </>
  );
}
