import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useInbox } from '../../hooks/useInbox';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import IconButton from '../ui/IconButton';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import AlertPermissionNotice from './AlertPermissionNotice';
import InboxRow from './InboxRow';

export default function InboxScreen() {
  const { t } = useTranslation();
  const { query, hasUnreadItems, markAllAction, openItem } = useInbox();
  const { permission } = useAlertPermission();
  const canEnableAlerts = permission === 'undetermined' || permission === 'denied';

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('inbox.title')}
          actions={
            <IconButton
              icon="options-outline"
              label={t('inbox.settings.title')}
              onPress={() => router.push('/notification-settings')}
            />
          }
        />
      }
      footer={
        hasUnreadItems && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            loading={markAllAction.isPending}
            onPress={() => markAllAction.run()}
          />
        )
      }
    >
      <PagedList
        grouped
        query={query}
        renderItem={({ item }) => <InboxRow item={item} onPress={() => openItem(item)} />}
        header={canEnableAlerts && <AlertPermissionNotice />}
        empty={
          <EmptyState
            illustration="inbox"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
            actionLabel={t('inbox.empty.action')}
            onAction={() => router.dismissTo('/deals')}
          />
        }
      />
    </Screen>
  );
}
