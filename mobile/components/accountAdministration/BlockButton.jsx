import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useBlockAccount } from '../../hooks/useOperator';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';
import { showToast } from '../ui/showToast';

export default function BlockButton({ profile, name }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shouldBlock = !profile.blocked;
  const textKey = shouldBlock ? 'adminAccounts.block' : 'adminAccounts.unblock';
  const affectsStore = shouldBlock
    ? profile.roles.includes('seller')
    : profile.isStoreSuspendedByBlock;
  const blockAccount = useBlockAccount(() => showToast(t(`${textKey}.done`)));

  async function confirmChange() {
    const isConfirmed = await confirmAction({
      title: t(`${textKey}.title`, { name }),
      message: t(`${textKey}.${affectsStore ? 'storeMessage' : 'message'}`),
      confirmLabel: t(`${textKey}.action`),
      isDestructive: shouldBlock,
    });
    if (isConfirmed) blockAccount.run({ profileId: profile.id, blocked: shouldBlock });
  }

  return (
    <Button
      size="small"
      variant={shouldBlock ? 'danger' : 'secondary'}
      label={t(`${textKey}.action`)}
      loading={blockAccount.isPending}
      disabled={!isOnline}
      onPress={confirmChange}
    />
  );
}
