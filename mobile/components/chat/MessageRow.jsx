import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { formatDay } from '../../lib/dates';
import Column from '../ui/Column';
import Pill from '../ui/Pill';
import FailedMessageActions from './FailedMessageActions';
import MessageActions from './MessageActions';
import MessageBubble from './MessageBubble';

function MessageRow({ message, senderName, isOwn, isFirstOfDay, isSelected, onSelect, onReport }) {
  return (
    <Column align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {isFirstOfDay && <Pill label={formatDay(message.createdAt)} style={styles.dayPill} />}
      <MessageBubble
        message={message}
        senderName={senderName}
        isOwn={isOwn}
        aria-expanded={isSelected}
        onPress={() => onSelect(isSelected ? null : message.id)}
      />
      {isSelected && (
        <MessageActions
          message={message}
          onReport={isOwn ? null : () => onReport(message)}
          onDone={() => onSelect(null)}
        />
      )}
      {message.status === 'failed' && <FailedMessageActions messageId={message.id} />}
    </Column>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.sm },
  dayPill: { alignSelf: 'center', marginTop: SPACE.sm, marginBottom: SPACE.md },
});
