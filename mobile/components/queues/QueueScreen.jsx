import { useTranslation } from 'react-i18next';

import { useQueueItems } from '../../hooks/useQueues';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';

/**
 * Lists the queue `name` of lib/queues.js. `toolbar` goes under the title, and `children` is the
 * open sheet, which must outlive its row. Other props, such as `renderItem`, are those of PagedList.
 */
export default function QueueScreen({ name, toolbar, children, ...props }) {
  const { t } = useTranslation();
  const query = useQueueItems(name);
  return (
    <Screen
      scroll={false}
      header={
        <Header title={t(`queues.${name}.title`)} fallbackHref="/admin/queues">
          {toolbar}
        </Header>
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            illustration="success"
            tone="success"
            title={t('queues.emptyTitle')}
            message={t(`queues.${name}.empty`)}
          />
        }
        {...props}
      />
      {children}
    </Screen>
  );
}
