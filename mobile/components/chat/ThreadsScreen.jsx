import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useThreads } from '../../hooks/useChat';
import AlertPermissionOffer from '../inbox/AlertPermissionOffer';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import ThreadRow from './ThreadRow';

function NoThreads() {
  const { t } = useTranslation();
  const isSeller = useAccount().hasRole('seller');
  const role = isSeller ? 'seller' : 'shopper';
  return (
    <EmptyState
      illustration="chat"
      title={t('chat.empty.title')}
      message={t(`chat.empty.${role}.message`)}
      actionLabel={t(`chat.empty.${role}.action`)}
      onAction={() => router.dismissTo(isSeller ? '/seller/orders' : '/search')}
    />
  );
}

export default function ThreadsScreen() {
  const { t } = useTranslation();
  const threads = useThreads();

  function openThread({ id }) {
    threads.updateItems((thread) => (thread.id === id ? { ...thread, unreadCount: 0 } : thread));
    router.push(`/chat/${id}`);
  }

  return (
    <Screen scroll={false} header={<Header title={t('chat.title')} />}>
      <PagedList
        grouped
        query={threads}
        renderItem={({ item }) => <ThreadRow thread={item} onPress={() => openThread(item)} />}
        footer={threads.data?.length > 0 && <AlertPermissionOffer topic="messages" />}
        empty={<NoThreads />}
      />
    </Screen>
  );
}
