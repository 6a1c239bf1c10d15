import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import { createPrefetchedScreen } from '../../components/app/lazyScreens';

const InterestsScreen = createPrefetchedScreen('InterestsScreen');

export default function InterestsRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('interests.title')}>
      <InterestsScreen />
    </RequireAccount>
  );
}
