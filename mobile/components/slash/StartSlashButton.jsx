import { getAvailableStock } from '@fyeka/domain/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartSlash } from '../../hooks/useSlash';
import Button from '../ui/Button';
import SelectSheet from '../ui/form/SelectSheet';

/** Asks for a variant first if `product` has variants and `variantId` is missing. */
export default function StartSlashButton({ product, variantId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startCampaign, isPending } = useStartSlash();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const variantOptions = product.variants
    .filter(({ id }) => getAvailableStock(product, id) > 0)
    .map(({ id, name }) => ({ value: id, label: name }));

  function handlePress() {
    if (product.variants.length > 0 && !variantId) setIsSheetOpen(true);
    else startCampaign({ productId: product.id, variantId });
  }

  return (
    <>
      <Button
        variant="slash"
        size="small"
        label={t('slash.offer.start')}
        disabled={!isOnline}
        loading={isPending}
        onPress={handlePress}
      />
      <SelectSheet
        visible={isSheetOpen}
        title={t('slash.offer.chooseVariant')}
        options={variantOptions}
        onChange={(chosenId) => startCampaign({ productId: product.id, variantId: chosenId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
