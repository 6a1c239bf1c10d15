import { getCodeExpiry } from '@fyeka/domain/signIn';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { useSignInStore } from '../../store/signInStore';
import Notice from '../ui/Notice';

/** Leads back to a code that is still valid, as after a restart while the SMS was being read. */
export default function PendingCodeNotice() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const challenge = useSignInStore((state) => state.challenge);
  const now = useServerTime(challenge ? [getCodeExpiry(challenge)] : []);
  if (!isFocused || !challenge || now >= getCodeExpiry(challenge)) return null;

  return (
    <Notice
      message={t('account.code.message', { contact: challenge.contact })}
      actionLabel={t('account.signIn.enterCode')}
      onAction={() => router.push('/verify')}
    />
  );
}
