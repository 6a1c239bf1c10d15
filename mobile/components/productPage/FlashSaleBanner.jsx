import { DAY_MS } from '@fyeka/domain/time';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../lib/clock';
import { joinDetails } from '../../lib/joinDetails';
import Card from '../ui/Card';
import Countdown from '../ui/Countdown';
import Icon from '../ui/Icon';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The sale that is live at `now`, or the one that starts within a day. */
export default function FlashSaleBanner({ flashSales, now }) {
  const { t } = useTranslation();
  const [sale] = Object.values(flashSales)
    .filter(({ startAt, endAt }) => endAt > now && startAt < now + DAY_MS)
    .sort((first, second) => first.startAt - second.startAt);
  if (!sale) return null;

  const { salePrice: price, limitPerBuyer } = sale;
  const isLive = sale.startAt <= now;
  const remainingQty = sale.qtyLimit - sale.qtySold;
  if (remainingQty <= 0)
    return <Notice tone="neutral" icon="flash" message={t('product.flash.soldOut')} />;

  const limits = [
    t('product.flash.unitsLeft', { qty: remainingQty, price }),
    limitPerBuyer && t('product.flash.buyerLimit', { qty: limitPerBuyer }),
  ];
  return (
    <Card tone="slash" gap="xs">
      <Row>
        <Icon name="flash" color="slash" />
        <Text flex variant="bodyStrong" tone="slash">
          {isLive ? t('product.flash.endsIn') : t('product.flash.startsIn', { price })}
        </Text>
        <Countdown endsAt={isLive ? sale.endAt : sale.startAt} getTime={getServerTime} />
      </Row>
      {isLive && (
        <Text variant="caption" tone="slash">
          {joinDetails(limits)}
        </Text>
      )}
    </Card>
  );
}
