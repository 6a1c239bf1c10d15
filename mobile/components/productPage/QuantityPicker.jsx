import { getMinimumQty } from '@fyeka/domain/pricing';
import { useTranslation } from 'react-i18next';

import { formatFlashAllowance } from '../cart/formatFlashAllowance';
import Column from '../ui/Column';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';
import Text from '../ui/Text';

function OptionStepper({ option: { variantId, name, qty, minQty, maxQty }, onChangeQty }) {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t('cart.quantityOf', { name })}
      value={qty}
      min={minQty}
      max={maxQty}
      onChange={(nextQty) => onChangeQty(variantId, nextQty)}
    />
  );
}

function VariantRows({ options, hasTiers, onChangeQty }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="largeStrong">{t('product.variants')}</Text>
      {hasTiers && (
        <Text variant="caption" color="secondary">
          {t('product.variantsCountTogether')}
        </Text>
      )}
      {options.map((option) => (
        <ListItem
          key={option.variantId}
          title={option.name}
          subtitle={
            option.maxQty > 0 ? t('product.inStock', { qty: option.maxQty }) : t('product.soldOut')
          }
          action={option.maxQty > 0 && <OptionStepper option={option} onChangeQty={onChangeQty} />}
        />
      ))}
    </Column>
  );
}

/** `selection` is the result of `useProductSelection`. */
export default function QuantityPicker({ product, selection }) {
  const { t } = useTranslation();
  const { options, quote, totalQty, saving, setQty } = selection;
  const hasVariants = product.variants.length > 0;
  const formatUnits = (count) => t(`units.count.${product.unit}`, { count });
  const allowance = quote.lines.find(
    (line) => line.exceededFlashAllowance !== null,
  )?.exceededFlashAllowance;

  return (
    <Column gap="sm">
      {hasVariants && (
        <VariantRows
          options={options}
          hasTiers={product.wholesaleTiers.length > 0}
          onChangeQty={setQty}
        />
      )}
      <Row wrap justify="space-between">
        {hasVariants ? (
          <Text variant="bodyStrong">
            {t('product.selected', { units: formatUnits(totalQty) })}
          </Text>
        ) : (
          <OptionStepper option={options[0]} onChangeQty={setQty} />
        )}
        {saving > 0 && (
          <Text variant="captionStrong" color="success">
            {t('product.saving', { amount: saving })}
          </Text>
        )}
      </Row>
      {product.wholesaleOnly && (
        <Text color="secondary">
          {t('product.minimumOrder', { units: formatUnits(getMinimumQty(product)) })}
        </Text>
      )}
      {allowance !== undefined && <Notice tone="slash" message={formatFlashAllowance(allowance)} />}
    </Column>
  );
}
