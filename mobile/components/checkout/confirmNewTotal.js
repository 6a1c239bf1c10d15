import { indexById } from '@fyeka/domain/collections';
import { t } from 'i18next';

import { formatFlashAllowance } from '../cart/formatFlashAllowance';
import { getLineName } from '../cart/getLineName';
import { confirmAction } from '../ui/confirmAction';

function describeAmountChange(name, previous, current) {
  return previous === current ? null : t('checkout.changed.amount', { name, previous, current });
}

function describeLineChange(line, serverLine, catalog) {
  const change = describeAmountChange(
    getLineName(line, catalog),
    line.unitPrice,
    serverLine.unitPrice,
  );
  const allowance = serverLine.exceededFlashAllowance;
  if (!change || allowance === null) return change;
  return `${change} ${formatFlashAllowance(allowance)}`;
}

/** Lists how `serverQuote` differs from the `quote` on screen, and asks whether to order anyway. */
export function confirmNewTotal({ quote, catalog }, serverQuote) {
  const serverLines = indexById(serverQuote.lines);
  const paragraphs = [
    t('checkout.changed.intro'),
    ...quote.lines.map((line) => describeLineChange(line, serverLines[line.id], catalog)),
    describeAmountChange(t('cart.totals.voucher'), quote.discount, serverQuote.discount),
    describeAmountChange(
      t('cart.totals.delivery', { count: quote.parcels.length }),
      quote.deliveryFee,
      serverQuote.deliveryFee,
    ),
  ];
  return confirmAction({
    title: t('checkout.changed.title', { total: serverQuote.total }),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: t('checkout.placeOrder', { total: serverQuote.total }),
    cancelLabel: t('checkout.changed.review'),
  });
}
