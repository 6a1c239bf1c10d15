import { MINUTE_MS } from '@fyeka/domain/time';
import { useTranslation } from 'react-i18next';

import { useProductSearch } from '../../hooks/useProductSearch';
import ProductStrip from './ProductStrip';

const PRODUCT_COUNT = 6;

/** The last, optional section of the product page, so it renders nothing until it has loaded. */
export default function SimilarProducts({ product }) {
  const { t } = useTranslation();
  const { data: items = [] } = useProductSearch(
    { similarToId: product.id, pageSize: PRODUCT_COUNT },
    { staleTime: MINUTE_MS },
  );
  return <ProductStrip title={t('productCard.similar')} items={items} />;
}
