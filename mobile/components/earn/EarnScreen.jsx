import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useJoinEarningProgramme } from '../../hooks/useEarning';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import RequireAccount from '../account/RequireAccount';
import EarnDashboard from './EarnDashboard';
import JoinProgrammeScreen from './JoinProgrammeScreen';

/** A guest reads the terms too, and signs in only to join. */
export default function EarnScreen() {
  const { t } = useTranslation();
  const { isLoading, hasRole } = useAccount();
  // Declared here because the terms screen unmounts while a guest's profile loads.
  const joinProgramme = useJoinEarningProgramme();
  const handleJoin = useRequireAccount(() => joinProgramme.run());

  if (!isLoading && !hasRole('earner')) {
    return <JoinProgrammeScreen isJoining={joinProgramme.isPending} onJoin={handleJoin} />;
  }
  return (
    <RequireAccount title={t('earn.title')}>
      <EarnDashboard />
    </RequireAccount>
  );
}
