import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDealsByStatus } from '../../hooks/useDeals';
import { getServerTime } from '../../lib/clock';
import Countdown from '../ui/Countdown';
import ScrollRow from '../ui/ScrollRow';
import SectionHeader from '../ui/SectionHeader';
import FlashSaleCard from './FlashSaleCard';

/** The countdown is that of the first sale to end; a card that ends later shows its own end. */
function FlashSaleStrip({ flashSales }) {
  const { t } = useTranslation();
  const { liveDeals } = useDealsByStatus(flashSales);
  if (liveDeals.length === 0) return null;

  const sales = [...liveDeals].sort((first, second) => first.endAt - second.endAt);
  const firstEndAt = sales[0].endAt;
  return (
    <>
      <SectionHeader title={t('deals.flashSale')} onAction={() => router.navigate('/deals')}>
        <Countdown endsAt={firstEndAt} getTime={getServerTime} />
      </SectionHeader>
      <ScrollRow gap="sm">
        {sales.map((sale) => (
          <FlashSaleCard key={sale.id} compact sale={sale} showEnd={sale.endAt > firstEndAt} />
        ))}
      </ScrollRow>
    </>
  );
}

export default memo(FlashSaleStrip);
