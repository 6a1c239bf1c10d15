import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../hooks/useAccountData';
import OfflineNotice from '../app/OfflineNotice';
import RequireAccount from '../account/RequireAccount';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import Screen from '../ui/Screen';
import DeletionCard from './DeletionCard';
import ExportCard from './ExportCard';

function DeletionStatus({ isDeleted }) {
  const { t } = useTranslation();
  if (!isDeleted) {
    return (
      <EmptyState
        illustration="waiting"
        title={t('accountData.deleting.title')}
        message={t('accountData.deleting.message')}
      />
    );
  }
  return (
    <EmptyState
      illustration="success"
      tone="success"
      title={t('accountData.deleted.title')}
      message={t('accountData.deleted.message')}
      actionLabel={t('app.goHome')}
      onAction={() => router.dismissTo('/')}
    />
  );
}

export default function AccountDataScreen() {
  const { t } = useTranslation();
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useDeleteAccount(() => setIsDeleted(true));
  const title = t('profile.links.account');
  const header = <Header title={title} fallbackHref="/profile" />;

  // Outside RequireAccount, because the session ends while the call is still pending.
  if (deletion.isPending || isDeleted) {
    return (
      <Screen header={header}>
        <DeletionStatus isDeleted={isDeleted} />
      </Screen>
    );
  }
  return (
    <RequireAccount title={title}>
      <Screen width="form" header={header}>
        <OfflineNotice />
        <ExportCard />
        <DeletionCard onDelete={deletion.run} />
      </Screen>
    </RequireAccount>
  );
}
