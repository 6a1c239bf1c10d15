import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createOnDemandScreen } from '../../components/app/lazyScreens';

const OpenStoreScreen = createOnDemandScreen('OpenStoreScreen');

export default function OpenStoreRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('profile.links.openStore')}>
      <OpenStoreScreen />
    </RequireAccount>
  );
}
