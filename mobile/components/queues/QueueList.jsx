import { formatCappedCount } from '@fyeka/domain/cappedCount';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useQueueLengths } from '../../hooks/useQueues';
import { QUEUES } from '../../lib/queues';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import Pill from '../ui/Pill';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';

const QUEUE_ENTRIES = Object.entries(QUEUES);

/** A link to each of the operator's queues, with its length. */
export default function QueueList() {
  const { t } = useTranslation();
  const query = useQueueLengths();
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={QUEUE_ENTRIES.length} />}>
      {(lengths) => (
        <Card>
          {QUEUE_ENTRIES.map(([name, { icon, tone, href }]) => (
            <ListItem
              key={name}
              icon={icon}
              tone={tone}
              title={t(`queues.${name}.title`)}
              subtitle={t(`queues.${name}.subtitle`)}
              trailing={
                <Row>
                  <Pill
                    label={formatCappedCount(lengths[name])}
                    tone={lengths[name] > 0 ? 'waiting' : 'neutral'}
                  />
                </Row>
              }
              onPress={() => router.navigate(href ?? `/admin/queue/${name}`)}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
