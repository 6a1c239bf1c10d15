import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { removeFromOutbox, retryMessage } from '../../store/chatStore';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function FailedMessageActions({ messageId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('chat.deleteUnsent'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) removeFromOutbox(messageId);
  }

  return (
    <Row wrap gap="md" justify="flex-end">
      <Text role="alert" variant="captionStrong" color="danger">
        {t('chat.status.failed')}
      </Text>
      {isOnline && (
        <Button variant="link" label={t('common.retry')} onPress={() => retryMessage(messageId)} />
      )}
      <Button variant="link" label={t('common.delete')} onPress={confirmDelete} />
    </Row>
  );
}
