import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const AddressesScreen = createPrefetchedScreen('AddressesScreen');

export default function AddressesRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('addresses.title')}>
      <AddressesScreen />
    </RequireAccount>
  );
}
