import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import { formatShipment } from '../../lib/orderText';
import Timeline from '../ui/Timeline';

const DELIVERY_STATUSES = ['placed', 'confirmed', 'shipped', 'delivered'];

function getStepTitle(t, parcel, status) {
  if (status === 'cancelled') return t(`orders.cancelledBy.${parcel.cancellation.actor}`);
  if (status === 'placed') return t('orders.timeline.placed');
  if (status === 'confirmed' && !parcel.isCash) return t('orders.timeline.paid');
  return t(`orders.status.${status}`);
}

function listStepDetails(t, parcel, status) {
  const { cancellation } = parcel;
  if (status === 'shipped') return [formatShipment(parcel)];
  if (status === 'cancelled')
    return [t(`orders.cancelReason.${cancellation.reason}`), cancellation.note];
  return [];
}

/** The steps that `parcel` has passed and those to come, or why it was cancelled. */
export default function ParcelTimeline({ parcel }) {
  const { t } = useTranslation();
  const pastSteps = parcel.timeline.map(({ status, at }) => ({
    title: getStepTitle(t, parcel, status),
    subtitle: joinDetails([formatDateTime(at), ...listStepDetails(t, parcel, status)]),
    status: status === 'cancelled' ? 'failed' : 'done',
  }));
  const pendingStatuses =
    parcel.status === 'cancelled' ? [] : DELIVERY_STATUSES.slice(pastSteps.length);
  const pendingSteps = pendingStatuses.map((status) => ({
    title: getStepTitle(t, parcel, status),
    status: 'pending',
  }));
  return <Timeline steps={[...pastSteps, ...pendingSteps]} />;
}
