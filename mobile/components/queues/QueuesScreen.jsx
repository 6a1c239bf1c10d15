import { useTranslation } from 'react-i18next';

import { refreshQueueLengths } from '../../hooks/useQueues';
import OfflineNotice from '../app/OfflineNotice';
import Header from '../ui/Header';
import Screen from '../ui/Screen';
import QueueList from './QueueList';

export default function QueuesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header large title={t('tabs.queues')} />} onRefresh={refreshQueueLengths}>
      <OfflineNotice />
      <QueueList />
    </Screen>
  );
}
