import { useTranslation } from 'react-i18next';

import RequireAccount from '../../components/account/RequireAccount';
import InterestsScreen from '../../components/interests/InterestsScreen';

export default function InterestsRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('interests.title')}>
      <InterestsScreen />
    </RequireAccount>
  );
}
