import { findLineAdvice } from '@fyeka/domain/cartAdvice';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import Notice from '../ui/Notice';

const TONES_BY_KIND = {
  problem: 'danger',
  flashAllowance: 'slash',
  flashUsedUp: 'slash',
  nextTier: 'success',
};

function getActionLabel(t, qty, suggestedQty) {
  if (suggestedQty === null) return null;
  if (suggestedQty === 0) return t('common.remove');
  return suggestedQty > qty
    ? t('cart.addQty', { qty: suggestedQty - qty })
    : t('cart.changeQty', { qty: suggestedQty });
}

/** A priced line's problem or price hint, with the one tap that acts on it. */
export default function LineAdvice({ line, lines, product, showTierHint, onChangeQty }) {
  const { t } = useTranslation();
  const advice = findLineAdvice(line, lines, product);
  if (!advice || (advice.kind === 'nextTier' && !showTierHint)) return null;

  const { kind, suggestedQty } = advice;
  return (
    <Notice
      tone={TONES_BY_KIND[kind]}
      message={line.problem ? getErrorMessage(line.problem) : t(`cart.advice.${kind}`, advice)}
      actionLabel={getActionLabel(t, line.qty, suggestedQty)}
      onAction={() => onChangeQty(suggestedQty)}
    />
  );
}
