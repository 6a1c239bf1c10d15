import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useSetThreadBlocked } from '../../hooks/useChat';
import { getOtherParticipant } from '../../lib/chat';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Replaces the composer of a blocked `thread`. */
export default function BlockedNotice({ thread }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const setThreadBlocked = useSetThreadBlocked();
  if (!thread.blockedBy.includes(uid)) {
    return <Notice tone="neutral" icon="ban" message={t('errors.threadBlocked')} />;
  }

  const { name } = getOtherParticipant(thread, uid);
  return (
    <>
      <Notice tone="neutral" icon="ban" message={t('chat.blocked', { name })} />
      <Button
        variant="secondary"
        label={t('chat.unblock')}
        loading={setThreadBlocked.isPending}
        onPress={() => setThreadBlocked.run({ threadId: thread.id, isBlocked: false })}
      />
    </>
  );
}
