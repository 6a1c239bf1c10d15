import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import SavedScreen from '../../components/saved/SavedScreen';

export default function SavedRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('saved.title')}>
      <SavedScreen />
    </RequireAccount>
  );
}
