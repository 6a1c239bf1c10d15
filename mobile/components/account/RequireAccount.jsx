import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ACCOUNT_STEP_ROUTES, getMissingAccountStep } from '../../hooks/useRequireAccount';
import { useAccountStore } from '../../store/accountStore';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import OfflineState from '../ui/OfflineState';
import Screen from '../ui/Screen';

const REQUIREMENT_ACTIONS = {
  signIn: () => router.navigate(ACCOUNT_STEP_ROUTES.signIn),
  name: () => router.navigate(ACCOUNT_STEP_ROUTES.name),
  seller: () => router.replace('/open-store'),
  admin: () => router.dismissTo('/'),
};

/**
 * Renders `children`, a whole screen, for an account with `role`.
 * Anyone else gets a screen headed `title` that leads to the missing step and back.
 */
export default function RequireAccount({ title, role, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uid, profile, isLoading, hasRole } = useAccount();
  const isProfileCurrent = useAccountStore((state) => state.isProfileCurrent);

  const missingRole = role && !hasRole(role) ? role : null;
  const requirement = getMissingAccountStep(profile) ?? missingRole;
  if (!requirement) return <Fragment key={uid}>{children}</Fragment>;

  // The stored profile may predate a new role, so only a current one can deny access.
  const isUndecided = isLoading || (uid !== null && !isProfileCurrent);
  return (
    <Screen header={<Header title={title} />}>
      {isUndecided && (isOnline ? <ListSkeleton /> : <OfflineState />)}
      {!isUndecided && (
        <EmptyState
          illustration={requirement === 'seller' ? 'store' : 'lock'}
          title={t(`account.requirement.${requirement}.title`)}
          message={t(`account.requirement.${requirement}.message`)}
          actionLabel={t(`account.requirement.${requirement}.action`)}
          onAction={REQUIREMENT_ACTIONS[requirement]}
        />
      )}
    </Screen>
  );
}
