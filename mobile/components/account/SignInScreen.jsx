import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useExitSignIn } from '../../hooks/useExitSignIn';
import { useShopConfig } from '../../hooks/useShopConfig';
import LegalLinks from '../help/LegalLinks';
import Button from '../ui/Button';
import QueryView from '../ui/QueryView';
import AuthScreen from './AuthScreen';
import SignInForm from './SignInForm';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const shopConfig = useShopConfig();
  const exitSignIn = useExitSignIn();

  if (uid) {
    return (
      <AuthScreen title={t('account.signedIn.title')} message={t('account.signedIn.message')}>
        <Button label={t('common.continue')} onPress={exitSignIn} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      tagline={t('account.tagline')}
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      footer={shopConfig.data && <LegalLinks settings={shopConfig.data.settings} />}
    >
      <QueryView query={shopConfig}>
        {({ signInMethods }) => <SignInForm signInMethods={signInMethods} />}
      </QueryView>
    </AuthScreen>
  );
}
