import { findMessageProblem } from '@fyeka/domain/chat';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADIUS, SIZES, SPACE, TYPE } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../lib/errors';
import { saveDraft, useChatStore } from '../../store/chatStore';
import OfflineNotice from '../app/OfflineNotice';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

const MAX_INPUT_HEIGHT = 132;

export default function Composer({ threadId, onSend }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draft = useChatStore(({ draftsByThreadId }) => draftsByThreadId[threadId] ?? '');
  const problem = findMessageProblem(draft);
  const isTooLong = problem?.reason === 'tooLong';

  function sendDraft() {
    saveDraft(threadId, '');
    onSend(draft.trim());
  }

  return (
    <>
      <OfflineNotice message={t('chat.offline')} />
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.composer')}
          aria-invalid={isTooLong}
          placeholder={t('chat.composer')}
          placeholderTextColor={COLORS.secondary}
          value={draft}
          onChangeText={(text) => saveDraft(threadId, text)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          disabled={!isOnline || problem !== null}
          onPress={sendDraft}
        />
      </Row>
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {getErrorMessage(problem)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SIZES.touch,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.muted,
    color: COLORS.text,
    fontSize: TYPE.large.fontSize,
    // A phone's multiline input grows with its text; a browser's does so only with this property.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
