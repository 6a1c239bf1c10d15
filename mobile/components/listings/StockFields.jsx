import { MAX_VARIANTS } from '@fyeka/domain/listing';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { reportError } from '../../lib/errors';
import QuantityField from '../shop/QuantityField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Field from '../ui/form/Field';
import TextField from '../ui/form/TextField';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { formatStock } from './formatStock';
import RemovableFieldRow from './RemovableFieldRow';
import StockSheet from './StockSheet';

function VariantRow({ control, index, storedVariant, onRemove }) {
  const { t } = useTranslation();
  const title = t('listings.variants.title', { position: index + 1 });

  function removeIfEmpty() {
    if (storedVariant?.stock > 0)
      reportError({ reason: 'variantHasStock', name: storedVariant.name });
    else onRemove();
  }

  return (
    <RemovableFieldRow
      title={title}
      color="brand"
      removeLabel={t('listings.variants.remove')}
      onRemove={removeIfEmpty}
    >
      <TextField
        flex
        control={control}
        name={`variants.${index}.name`}
        label={t('listings.variants.name')}
        placeholder={t('listings.variants.namePlaceholder')}
        hint={storedVariant && formatStock(storedVariant)}
      />
      {!storedVariant && (
        <QuantityField
          flex
          control={control}
          name={`variants.${index}.stock`}
          label={t('listings.editor.stock')}
        />
      )}
    </RemovableFieldRow>
  );
}

/** A stored listing's stock changes by a difference in StockSheet, never by saving this form. */
export default function StockFields({ control, product }) {
  const { t } = useTranslation();
  const variants = useFieldArray({ control, name: 'variants' });
  const { errors } = useFormState({ control, name: 'variants' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasVariants = variants.fields.length > 0;
  const mustDivideStock = hasVariants && product?.variants.length === 0 && product.stock > 0;

  return (
    <Card gap="md">
      {product && (
        <Row wrap justify="space-between">
          <Text variant="bodyStrong">{formatStock(product)}</Text>
          <Button
            variant="link"
            label={t('listings.stock.change')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      {!product && !hasVariants && (
        <QuantityField control={control} name="stock" label={t('listings.editor.stock')} />
      )}
      <Text variant="caption" color="secondary">
        {t('listings.variants.hint')}
      </Text>
      {mustDivideStock && (
        <Notice message={t('listings.variants.divideStock', { stock: product.stock })} />
      )}
      {variants.fields.map(({ id, variantId }, index) => (
        <VariantRow
          key={id}
          control={control}
          index={index}
          storedVariant={product?.variants.find((variant) => variant.id === variantId)}
          onRemove={() => variants.remove(index)}
        />
      ))}
      <Field error={errors.variants?.message}>
        {variants.fields.length < MAX_VARIANTS && (
          <Button
            variant="secondary"
            size="small"
            icon="add"
            label={t('listings.variants.add')}
            onPress={() => variants.append({ variantId: null, name: '', stock: null })}
          />
        )}
      </Field>
      {isSheetOpen && <StockSheet listing={product} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
