import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useMarkThreadRead, useThread } from '../../hooks/useChat';
import { enqueueMessage } from '../../store/chatStore';
import AlertPermissionOffer from '../inbox/AlertPermissionOffer';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import BlockedNotice from './BlockedNotice';
import Composer from './Composer';
import MessageList from './MessageList';
import ThreadHeader from './ThreadHeader';

function LoadedThread({ thread, productId }) {
  const { uid } = useAccount();
  const listRef = useRef(null);
  const isAwaitingFirstReply = thread.messageCount === 1 && thread.lastMessage.senderId === uid;
  useMarkThreadRead(thread);

  function sendText(text) {
    enqueueMessage({ threadId: thread.id, senderId: uid, text, productId });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const composer = (
    <>
      {isAwaitingFirstReply && <AlertPermissionOffer topic="messages" />}
      <Composer threadId={thread.id} onSend={sendText} />
    </>
  );
  return (
    <Screen
      scroll={false}
      header={<ThreadHeader thread={thread} productId={productId} />}
      footer={thread.blockedBy.length > 0 ? <BlockedNotice thread={thread} /> : composer}
    >
      <MessageList thread={thread} listRef={listRef} />
    </Screen>
  );
}

/** The thread view of both sides. `productId` is the product that the shopper came to ask about. */
export default function ThreadScreen({ threadId, productId }) {
  const { t } = useTranslation();
  const query = useThread(threadId);
  if (query.data) return <LoadedThread key={threadId} thread={query.data} productId={productId} />;

  return (
    <Screen header={<Header title={t('chat.title')} fallbackHref="/chat" />}>
      <QueryView query={query} skeleton={<ListSkeleton />} />
    </Screen>
  );
}
