import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import EmptyState from '../components/ui/EmptyState';
import Header from '../components/ui/Header';
import Screen from '../components/ui/Screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <EmptyState
        illustration="search"
        title={t('app.notFoundTitle')}
        message={t('app.notFoundMessage')}
        actionLabel={t('app.goHome')}
        onAction={() => router.dismissTo('/')}
      />
    </Screen>
  );
}
