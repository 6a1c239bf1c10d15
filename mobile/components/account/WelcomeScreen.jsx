import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useExitSignIn } from '../../hooks/useExitSignIn';
import { useNameForm } from '../../hooks/useNameForm';
import AuthScreen from './AuthScreen';
import NameForm from './NameForm';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { uid, profile, isLoading } = useAccount();
  const exitSignIn = useExitSignIn();
  const form = useNameForm(profile?.name ?? '', exitSignIn);

  if (!uid && !isLoading) return <Redirect href="/sign-in" />;
  return (
    <AuthScreen title={t('account.welcome.title')} message={t('account.welcome.message')}>
      <NameForm form={form} submitLabel={t('common.continue')} />
    </AuthScreen>
  );
}
