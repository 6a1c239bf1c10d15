import { useTranslation } from 'react-i18next';

import { createPrefetchedScreen } from '../../components/app/lazyScreens';
import RequireAccount from '../../components/account/RequireAccount';

const AddPhoneScreen = createPrefetchedScreen('AddPhoneScreen');

export default function AddPhoneRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('account.addPhone.title')}>
      <AddPhoneScreen />
    </RequireAccount>
  );
}
