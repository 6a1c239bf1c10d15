import { findCodeProblem } from '@fyeka/domain/signIn';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/useAccountActions';
import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import Column from '../ui/Column';
import { showToast } from '../ui/showToast';
import CodeInput from './CodeInput';
import OfflineNotice from '../app/OfflineNotice';
import ResendButton from './ResendButton';

/** Submits the code of `challenge` to `action`. `onResent` receives the replacement challenge. */
export default function CodeForm({ challenge, action, onSuccess, onResent }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useActionForm({
    defaultValues: { code: '' },
    toInput: ({ code }) => ({ challengeId: challenge.challengeId, code }),
    check: ({ code }) => findCodeProblem(code),
    fallbackField: 'code',
    action,
    onSuccess,
  });
  const resendCode = useRequestCode((newChallenge) => {
    form.reset();
    onResent(newChallenge);
    showToast(t('account.code.resent'));
  });

  return (
    <Column gap="md">
      <CodeInput control={form.control} onComplete={form.submit} />
      <OfflineNotice />
      <Button
        label={t('common.confirm')}
        loading={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
      />
      <ResendButton
        resendAt={challenge.resendAt}
        loading={resendCode.isPending}
        onPress={() => resendCode.run({ contact: challenge.contact })}
      />
    </Column>
  );
}
