import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import AppStack, { TAB_STACK_SETTINGS } from '../../components/app/AppStack';

export const unstable_settings = TAB_STACK_SETTINGS;

export default function SellerLayout() {
  const { t } = useTranslation();
  return (
    <RequireAccount role="seller" title={t('profile.roles.seller.title')}>
      <AppStack />
    </RequireAccount>
  );
}
