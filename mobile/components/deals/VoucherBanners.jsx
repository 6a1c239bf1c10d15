import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCartActions, useCartLineCount } from '../../hooks/useCart';
import { useDealsByStatus } from '../../hooks/useDeals';
import { useCartStore } from '../../store/cartStore';
import Notice from '../ui/Notice';
import { showToast } from '../ui/showToast';
import { formatDealEnd, formatMinSpend, formatVoucherValue } from './dealText';

const MAX_SUMMARY_COUNT = 2;

function VoucherBanner({ voucher, showDetails }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { applyVoucherCode } = useCartActions();
  const hasCartLines = useCartLineCount() > 0;
  const isInCart = useCartStore((state) => state.voucherCode === voucher.code);

  function applyVoucher() {
    applyVoucherCode(voucher.code);
    if (hasCartLines) router.navigate('/cart');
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

/** `showAll` lists every live voucher, with its code and end; otherwise only the first few. */
export default function VoucherBanners({ vouchers, showAll }) {
  const { liveDeals } = useDealsByStatus(vouchers);
  const visibleVouchers = showAll ? liveDeals : liveDeals.slice(0, MAX_SUMMARY_COUNT);
  return visibleVouchers.map((voucher) => (
    <VoucherBanner key={voucher.id} voucher={voucher} showDetails={showAll} />
  ));
}
