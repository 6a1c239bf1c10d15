import { useCachedVouchers } from '../../hooks/useHome';
import VoucherBanners from '../deals/VoucherBanners';

export default function ProductVouchers() {
  return <VoucherBanners vouchers={useCachedVouchers()} opensCart={false} />;
}
