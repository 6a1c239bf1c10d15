import { formatCappedCount } from '@fyeka/domain/cappedCount';
import { useTranslation } from 'react-i18next';

import { useParcelCounts } from '../../hooks/useFulfilment';
import { PARCEL_QUEUES } from '../../lib/fulfilment';
import Tabs from '../ui/Tabs';

export default function QueueTabs({ value, onChange }) {
  const { t } = useTranslation();
  const counts = useParcelCounts(PARCEL_QUEUES);
  const options = PARCEL_QUEUES.map((status) => ({
    value: status,
    label: t(`fulfilment.queue.${status}`),
    count: counts[status] > 0 ? formatCappedCount(counts[status]) : null,
  }));
  return <Tabs options={options} value={value} onChange={onChange} />;
}
