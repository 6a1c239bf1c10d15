import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useActivity } from '../../hooks/useOperator';
import { formatActivityDetails, formatActivityTitle } from '../../lib/activityText';
import { formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import Avatar from '../ui/Avatar';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListItem from '../ui/ListItem';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';

function ActivityItem({ entry }) {
  const { t } = useTranslation();
  const operatorName = entry.operatorName || t('overview.role');
  const attribution = joinDetails([operatorName, formatDateTime(entry.createdAt)]);
  return (
    <ListItem
      leading={<Avatar name={operatorName} />}
      title={formatActivityTitle(entry)}
      subtitle={[formatActivityDetails(entry), attribution].filter(Boolean).join('\n')}
      onPress={entry.link ? () => router.push(entry.link) : undefined}
    />
  );
}

export default function ActivityScreen() {
  const { t } = useTranslation();
  const query = useActivity();
  return (
    <Screen
      scroll={false}
      header={
        <Header title={t('shopSettings.tools.activity.title')} fallbackHref="/admin/settings" />
      }
    >
      <PagedList
        grouped
        query={query}
        renderItem={({ item }) => <ActivityItem entry={item} />}
        empty={
          <EmptyState
            illustration="document"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
          />
        }
      />
    </Screen>
  );
}
