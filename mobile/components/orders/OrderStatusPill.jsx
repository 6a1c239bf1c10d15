import { useTranslation } from 'react-i18next';

import Pill from '../ui/Pill';
import { STATUS_TONES } from './statusTones';

/** The `status` of an order or a parcel. */
export default function OrderStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`orders.status.${status}`)} tone={STATUS_TONES[status]} />;
}
