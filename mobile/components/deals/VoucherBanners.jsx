import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCartActions, useCartLineCount } from '../../hooks/useCart';
import { useDealsByStatus } from '../../hooks/useDeals';
import { useCartStore } from '../../store/cartStore';
import Notice from '../ui/Notice';
import { showToast } from '../ui/showToast';
import { formatDealEnd, formatMinSpend, formatVoucherValue } from './dealText';

const MAX_SUMMARY_COUNT = 2;

function VoucherBanner({ voucher, showDetails, opensCart }) {
  const { t } = useTranslation();
  const { applyVoucherCode } = useCartActions();
  const hasCartLines = useCartLineCount() > 0;
  const isInCart = useCartStore((state) => state.voucherCode === voucher.code);

  function applyVoucher() {
    applyVoucherCode(voucher.code);
    if (opensCart && hasCartLines) router.navigate('/cart');
    else showToast(t('deals.voucher.saved', { code: voucher.code }));
  }

  const details = showDetails ? `\n${voucher.code} · ${formatDealEnd(voucher.endAt)}` : '';
  return (
    <Notice
      dashed
      tone="success"
      icon={isInCart ? 'checkmark-circle' : 'ticket'}
      title={formatVoucherValue(voucher)}
      message={formatMinSpend(voucher) + details}
      actionLabel={isInCart ? t('deals.voucher.inCart') : t('deals.voucher.use')}
      onAction={applyVoucher}
    />
  );
}

/**
 * `showAll` lists every live voucher, with its code and end; otherwise only the first few.
 * With `opensCart`, using one opens the cart if it has lines.
 */
export default function VoucherBanners({ vouchers, showAll, opensCart = true }) {
  const { liveDeals } = useDealsByStatus(vouchers);
  const visibleVouchers = showAll ? liveDeals : liveDeals.slice(0, MAX_SUMMARY_COUNT);
  return visibleVouchers.map((voucher) => (
    <VoucherBanner key={voucher.id} voucher={voucher} showDetails={showAll} opensCart={opensCart} />
  ));
}
