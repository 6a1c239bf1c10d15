import { SIGN_IN_CODE_LIFETIME_MS, SIGN_IN_RESEND_DELAY_MS } from '@fyeka/domain/limits';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { useSignInStore } from '../../store/signInStore';
import Notice from '../ui/Notice';

function getCodeExpiry({ resendAt }) {
  return resendAt - SIGN_IN_RESEND_DELAY_MS + SIGN_IN_CODE_LIFETIME_MS;
}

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
