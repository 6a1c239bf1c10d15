import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useMessageRows } from '../../hooks/useChat';
import { getOtherParticipant } from '../../lib/chat';
import ReportSheet from '../reports/ReportSheet';
import EmptyState from '../ui/EmptyState';
import ListSkeleton from '../ui/ListSkeleton';
import { loadNextPage } from '../ui/loadNextPage';
import Notice from '../ui/Notice';
import PagedListFooter from '../ui/PagedListFooter';
import QueryView from '../ui/QueryView';
import MessageRow from './MessageRow';

// A new message scrolls into view only if the user is within 80 points of the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
// The bubbles handle every tap, and iOS has no back button to close the keyboard.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'on-drag' });

export default function MessageList({ thread, listRef }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const query = useMessageRows(thread.id);
  const [selectedId, setSelectedId] = useState(null);
  const [reportedMessage, setReportedMessage] = useState(null);
  const { name, isStore } = getOtherParticipant(thread, uid);
  const safetyNotice = isStore ? (
    <Notice tone="success" icon="shield-checkmark-outline" message={t('chat.safety')} />
  ) : null;

  const renderRow = ({ item: { message, isFirstOfDay } }) => (
    <MessageRow
      message={message}
      senderName={message.senderId === uid ? t('chat.you') : name}
      isOwn={message.senderId === uid}
      isFirstOfDay={isFirstOfDay}
      isSelected={message.id === selectedId}
      onSelect={setSelectedId}
      onReport={setReportedMessage}
    />
  );

  if (!query.data?.length) {
    const emptyState = (
      <>
        {safetyNotice}
        <EmptyState
          illustration="chat"
          title={t('chat.start.title', { name })}
          message={t(isStore ? 'chat.start.shopper' : 'chat.start.seller')}
        />
      </>
    );
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} empty={emptyState} />
      </ScrollView>
    );
  }

  // FlashList 2.0 has no `inverted` prop, which keeps the position when older pages are added.
  return (
    <>
      <FlatList
        inverted
        ref={listRef}
        data={query.data}
        renderItem={renderRow}
        ListFooterComponent={query.hasNextPage ? <PagedListFooter query={query} /> : safetyNotice}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {reportedMessage && (
        <ReportSheet
          target={{ kind: 'message', targetId: reportedMessage.id, threadId: thread.id }}
          excerpt={reportedMessage.text}
          onClose={() => setReportedMessage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg },
});
