import { MINUTE_MS } from '@fyeka/domain/time';
import { useTranslation } from 'react-i18next';

import { useProductSearch } from '../../hooks/useProductSearch';
import ProductStrip from './ProductStrip';

const PRODUCT_COUNT = 6;

/** An optional extra at the foot of a product's page, so it shows nothing until it has loaded. */
export default function SimilarProducts({ product }) {
  const { t } = useTranslation();
  const { data: items = [] } = useProductSearch(
    { similarToId: product.id, pageSize: PRODUCT_COUNT },
    { staleTime: MINUTE_MS },
  );
  return <ProductStrip title={t('productCard.similar')} items={items} />;
}
