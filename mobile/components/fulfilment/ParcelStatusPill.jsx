import { useTranslation } from 'react-i18next';

import OrderStatusPill from '../orders/OrderStatusPill';
import Pill from '../ui/Pill';

/** A parcel's `status` as its seller sees it: a confirmed parcel is work to do. */
export default function ParcelStatusPill({ status }) {
  const { t } = useTranslation();
  if (status === 'confirmed') return <Pill label={t('fulfilment.toShip')} />;
  return <OrderStatusPill status={status} />;
}
