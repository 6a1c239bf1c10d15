import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/joinDetails';
import { formatMinSpend, formatVoucherValue } from '../deals/dealText';
import ProductPicture from '../shop/ProductPicture';
import CopyButton from '../ui/CopyButton';
import ListItem from '../ui/ListItem';

function SaleSummary({ sale }) {
  const { t } = useTranslation();
  const limitText = sale.limitPerBuyer && t('dealAdmin.perBuyer', { limit: sale.limitPerBuyer });
  return (
    <ListItem
      leading={
        <ProductPicture
          size={48}
          image={sale.image}
          categoryId={sale.categoryId}
          seed={sale.productId}
        />
      }
      title={sale.title}
      subtitle={joinDetails([formatMoney(sale.salePrice), limitText])}
      numberOfLines={2}
    />
  );
}

function VoucherSummary({ voucher }) {
  const { t } = useTranslation();
  const limitText = t('dealAdmin.perBuyer', { limit: voucher.usesPerUser });
  return (
    <ListItem
      icon="ticket"
      tone="success"
      title={voucher.code}
      subtitle={joinDetails([formatVoucherValue(voucher), formatMinSpend(voucher), limitText])}
      action={<CopyButton value={voucher.code} name={voucher.code} />}
    />
  );
}

export default function DealSummary({ type, deal }) {
  return type === 'vouchers' ? <VoucherSummary voucher={deal} /> : <SaleSummary sale={deal} />;
}
