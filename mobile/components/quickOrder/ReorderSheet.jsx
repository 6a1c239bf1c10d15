import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import LineItem from '../shop/LineItem';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

function describeChange(t, { previous, current }) {
  if (current.problem) return t('reorder.leftOut', { cause: getErrorMessage(current.problem) });
  const prices = { price: current.unitPrice, previousPrice: previous.unitPrice };
  return [
    current.qty < previous.qty &&
      t('reorder.fewerInStock', { qty: current.qty, previousQty: previous.qty }),
    current.unitPrice > previous.unitPrice && t('reorder.priceRose', prices),
    current.unitPrice < previous.unitPrice && t('reorder.priceFell', prices),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Lists the changes of a `planReorder` result before its lines go into the cart. */
export default function ReorderSheet({ plan: { lines, changes, subtotal }, onConfirm, onClose }) {
  const { t } = useTranslation();
  const unchangedCount = lines.length - changes.filter(({ current }) => !current.problem).length;
  const footer =
    lines.length > 0 ? (
      <Button
        label={t('quickOrder.addAll', { count: lines.length, total: subtotal })}
        onPress={onConfirm}
      />
    ) : (
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    );

  return (
    <Sheet visible title={t('reorder.changesTitle')} footer={footer} onClose={onClose}>
      {changes.map((change) => (
        <LineItem
          key={change.current.id}
          line={change.previous}
          subtitle={describeChange(t, change)}
        />
      ))}
      {unchangedCount > 0 && (
        <Text color="secondary">{t('reorder.unchanged', { count: unchangedCount })}</Text>
      )}
    </Sheet>
  );
}
