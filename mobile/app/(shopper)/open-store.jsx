import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createLazyScreen } from '../../components/app/createLazyScreen';

const OpenStoreScreen = createLazyScreen(
  () => import('../../components/storeAdministration/OpenStoreScreen'),
);

export default function OpenStoreRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('profile.links.openStore')}>
      <OpenStoreScreen />
    </RequireAccount>
  );
}
