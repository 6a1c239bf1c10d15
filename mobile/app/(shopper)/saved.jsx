import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const SavedScreen = createPrefetchedScreen('SavedScreen');

export default function SavedRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('saved.title')}>
      <SavedScreen />
    </RequireAccount>
  );
}
