import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useWithdrawReturn } from '../../hooks/useReturns';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';

export default function WithdrawReturnButton({ returnId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const withdrawReturn = useWithdrawReturn();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('returns.withdraw.title'),
      message: t('returns.withdraw.message'),
      confirmLabel: t('returns.withdraw.confirm'),
      cancelLabel: t('returns.withdraw.keep'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawReturn.run({ returnId });
  }

  return (
    <Button
      variant="danger"
      size="small"
      label={t('returns.withdraw.action')}
      disabled={!isOnline}
      loading={withdrawReturn.isPending}
      onPress={handlePress}
    />
  );
}
