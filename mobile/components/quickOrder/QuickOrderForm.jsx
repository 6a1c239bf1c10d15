import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCartActions } from '../../hooks/useCart';
import { useQuickOrderDraft } from '../../hooks/useQuickOrder';
import { getCachedCatalog } from '../../lib/cartCatalog';
import { getLineName } from '../cart/getLineName';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import QuickOrderCard from './QuickOrderCard';

/** A screen with a quantity field for each of `products`, a paged query, and one button that adds them all. */
export default function QuickOrderForm({ products, header, listFooter, empty }) {
  const { t } = useTranslation();
  const { addLines } = useCartActions();
  const { quote, setLine, clearLines } = useQuickOrderDraft();
  const count = quote.lines.length;
  const invalidLine = quote.lines.find(({ problem }) => problem);
  const disableGuard = useDiscardGuard(count > 0);

  function addAllLines() {
    if (!addLines(quote.lines)) return;
    disableGuard();
    clearLines();
    router.dismissTo('/cart');
  }

  const footer = (count > 0 || products.data?.length > 0) && (
    <>
      {invalidLine && (
        <Notice
          tone="danger"
          message={t('quickOrder.fixLine', { name: getLineName(invalidLine, getCachedCatalog()) })}
          actionLabel={t('common.remove')}
          onAction={() => setLine({ ...invalidLine, qty: 0 })}
        />
      )}
      <Button
        label={
          count > 0
            ? t('quickOrder.addAll', { count, total: quote.subtotal })
            : t('quickOrder.enterQuantities')
        }
        disabled={count === 0 || Boolean(invalidLine)}
        onPress={addAllLines}
      />
    </>
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <PagedList
        query={products}
        extraData={quote}
        renderItem={({ item }) => (
          <QuickOrderCard product={item} pricedLines={quote.lines} onChangeLine={setLine} />
        )}
        footer={listFooter}
        empty={empty}
      />
    </Screen>
  );
}
