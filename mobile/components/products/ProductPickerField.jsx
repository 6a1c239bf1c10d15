import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import Field from '../ui/form/Field';
import PickerButton from '../ui/form/PickerButton';
import ProductPickerSheet from './ProductPickerSheet';

/** Picks a product that is on sale; the form value is its id. */
export default function ProductPickerField({ control, name, rules, label, hint }) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const [pickedCard, setPickedCard] = useState(null);
  const isPicked = pickedCard !== null && pickedCard.id === field.value;
  const { data: product } = useDocument('products', field.value, { enabled: !isPicked });
  const fieldLabel = label ?? t('productPicker.label');

  function selectCard(card) {
    setPickedCard(card);
    setIsOpen(false);
    field.onChange(card.id);
  }

  return (
    <Field ref={ref} label={fieldLabel} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={fieldLabel}
        text={isPicked ? pickedCard.title : product?.title}
        placeholder={t('productPicker.placeholder')}
        icon="search"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <ProductPickerSheet visible={isOpen} onSelect={selectCard} onClose={() => setIsOpen(false)} />
    </Field>
  );
}
