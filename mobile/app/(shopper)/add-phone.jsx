import { useTranslation } from 'react-i18next';

import AddPhoneScreen from '../../components/account/AddPhoneScreen';
import RequireAccount from '../../components/account/RequireAccount';

export default function AddPhoneRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('account.addPhone.title')}>
      <AddPhoneScreen />
    </RequireAccount>
  );
}
