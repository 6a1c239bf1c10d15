import { useTranslation } from 'react-i18next';

import ErrorState from '../ui/ErrorState';
import Screen from '../ui/Screen';

/** The router's error boundary. `retry` mounts the failed route again. */
export default function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState message={t('errors.unknown')} onRetry={retry} />
    </Screen>
  );
}
