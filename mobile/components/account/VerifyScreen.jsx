import { Redirect, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompleteSignIn } from '../../hooks/useAccountActions';
import { useExitSignIn } from '../../hooks/useExitSignIn';
import { setSignInChallenge, useSignInStore } from '../../store/signInStore';
import AuthScreen from './AuthScreen';
import CodeForm from './CodeForm';

export default function VerifyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitSignIn = useExitSignIn();
  const completeSignIn = useCompleteSignIn();
  // A copy, because the stored challenge is erased on success while this screen is still visible.
  const [challenge, setChallenge] = useState(() => useSignInStore.getState().challenge);

  function handleSuccess(profile) {
    if (profile.name) exitSignIn();
    else navigation.reset({ routes: [{ name: 'welcome' }] });
  }

  function handleResent(newChallenge) {
    setChallenge(newChallenge);
    setSignInChallenge(newChallenge);
  }

  if (!challenge) return <Redirect href="/sign-in" />;
  return (
    <AuthScreen
      title={t('account.code.title')}
      message={t('account.code.message', { contact: challenge.contact })}
      fallbackHref="/sign-in"
    >
      <CodeForm
        challenge={challenge}
        action={completeSignIn}
        onSuccess={handleSuccess}
        onResent={handleResent}
      />
    </AuthScreen>
  );
}
