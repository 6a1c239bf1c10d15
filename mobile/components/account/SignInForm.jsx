import { findSignInProblems } from '@fyeka/domain/signIn';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartSignIn } from '../../hooks/useAccountActions';
import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReferralStore } from '../../store/referralStore';
import Button from '../ui/Button';
import Column from '../ui/Column';
import CodeTextField from '../ui/form/CodeTextField';
import ContactField from './ContactField';
import OfflineNotice from '../app/OfflineNotice';
import PendingCodeNotice from './PendingCodeNotice';

export default function SignInForm({ signInMethods }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const referralCode = useReferralStore((state) => state.referralCode);
  const [isReferralVisible, setIsReferralVisible] = useState(referralCode !== '');
  const form = useActionForm({
    defaultValues: { contact: '', referralCode },
    check: findSignInProblems,
    fallbackField: 'contact',
    action: useStartSignIn(),
    onSuccess: () => router.push('/verify'),
  });

  return (
    <Column gap="md">
      <PendingCodeNotice />
      <ContactField form={form} kind={signInMethods.length === 1 ? signInMethods[0] : 'either'} />
      {isReferralVisible && (
        <CodeTextField
          control={form.control}
          name="referralCode"
          label={t('account.signIn.referralLabel')}
          hint={t('account.signIn.referralHint')}
          onSubmitEditing={form.submit}
        />
      )}
      <OfflineNotice />
      <Button
        label={t('account.sendCode')}
        loading={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
      />
      {!isReferralVisible && (
        <Button
          variant="link"
          label={t('account.signIn.showReferral')}
          onPress={() => setIsReferralVisible(true)}
        />
      )}
    </Column>
  );
}
