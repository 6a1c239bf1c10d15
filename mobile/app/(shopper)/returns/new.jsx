import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import { createOnDemandScreen } from '../../../components/app/lazyScreens';

const NewReturnScreen = createOnDemandScreen('NewReturnScreen');

export default function NewReturnRoute() {
  const { t } = useTranslation();
  const { parcelId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('returns.request')}>
      <NewReturnScreen parcelId={parcelId} />
    </RequireAccount>
  );
}
