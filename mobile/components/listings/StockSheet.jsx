import { findStockChangeProblem } from '@fyeka/domain/listing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useAdjustStock } from '../../hooks/useListings';
import QuantityField from '../shop/QuantityField';
import ChoiceField from '../ui/form/ChoiceField';
import FormSheet from '../ui/form/FormSheet';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';
import { formatStock } from './formatStock';

const SIGNS = { add: 1, remove: -1 };

function getStockHolders({ variants, stock, reserved }) {
  return variants.length > 0 ? variants : [{ id: null, stock, reserved }];
}

/** Adds or removes units of `listing`, per variant if it has any. */
export default function StockSheet({ listing, onClose }) {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  // Fixed when the sheet opens, so that a refetch cannot move a typed number to another variant.
  const [initialHolders] = useState(() => getStockHolders(listing));
  const currentHolders = getStockHolders(listing);
  const holders = initialHolders.map(
    (holder) => currentHolders.find(({ id }) => id === holder.id) ?? holder,
  );

  function toInput({ direction, changes }) {
    return {
      productId: listing.id,
      requestId,
      changes: changes.map(({ variantId, difference }) => ({
        variantId,
        difference: difference ? SIGNS[direction] * difference : 0,
      })),
    };
  }

  function findProblems({ changes }) {
    if (changes.every(({ difference }) => difference === 0)) {
      return { reason: 'quantityInvalid', field: 'changes.0.difference' };
    }
    return changes.map(({ difference }, index) =>
      findStockChangeProblem(`changes.${index}.difference`, holders[index], difference),
    );
  }

  function handleSaved() {
    showToast(t('listings.stock.saved'));
    onClose();
  }

  const form = useActionForm({
    defaultValues: {
      direction: 'add',
      changes: holders.map(({ id }) => ({ variantId: id, difference: null })),
    },
    toInput,
    check: findProblems,
    action: useAdjustStock(),
    onSuccess: handleSaved,
  });
  const { direction, changes } = useWatch({ control: form.control });

  function getHint(holder, { difference }) {
    const newStock = holder.stock + SIGNS[direction] * difference;
    const hasPreview = difference > 0 && newStock >= holder.reserved;
    return hasPreview
      ? t('listings.stock.preview', { stock: holder.stock, newStock })
      : formatStock(holder);
  }

  return (
    <FormSheet
      form={form}
      title={t('listings.stock.change')}
      isDirty={changes.some(({ difference }) => difference !== null)}
      submitLabel={t(`listings.stock.submit.${direction}`)}
      onClose={onClose}
    >
      <Text color="secondary">{listing.title}</Text>
      <ChoiceField
        control={form.control}
        name="direction"
        options={[
          { value: 'add', icon: 'add', label: t('listings.stock.add') },
          { value: 'remove', icon: 'remove', label: t('listings.stock.remove') },
        ]}
      />
      {holders.map((holder, index) => (
        <QuantityField
          key={holder.id ?? listing.id}
          optional
          control={form.control}
          name={`changes.${index}.difference`}
          label={holder.name ?? t('listings.stock.quantity')}
          prefix={direction === 'add' ? '+' : '−'}
          hint={getHint(holder, changes[index])}
        />
      ))}
    </FormSheet>
  );
}
