import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import AddressesScreen from '../../components/addresses/AddressesScreen';

export default function AddressesRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('addresses.title')}>
      <AddressesScreen />
    </RequireAccount>
  );
}
