import { HOUR_MS } from '@fyeka/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/useLiveDocument';
import { getServerTime } from '../../lib/clock';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import FindingsSheet from './FindingsSheet';

// The job runs daily, so an older result means that the last run failed.
const MAX_AUDIT_AGE_MS = 26 * HOUR_MS;

const OUTCOME_STYLES = {
  clean: { icon: 'shield-checkmark-outline', tone: 'success' },
  overdue: { icon: 'time-outline', tone: 'waiting' },
  findings: { icon: 'alert-circle-outline', tone: 'danger' },
};

function getOutcome({ findingCount, checkedAt }) {
  if (findingCount > 0) return 'findings';
  return getServerTime() - checkedAt > MAX_AUDIT_AGE_MS ? 'overdue' : 'clean';
}

function AuditResult({ audit }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { findingCount, entryCount, checkedAt } = audit;
  const outcome = getOutcome(audit);
  const { icon, tone } = OUTCOME_STYLES[outcome];
  return (
    <Card edge={outcome === 'clean' ? undefined : tone}>
      <ListItem
        icon={icon}
        tone={tone}
        title={t(`audit.${outcome}`, { count: findingCount })}
        subtitle={t('audit.summary', { count: entryCount, checkedAt })}
        onPress={findingCount > 0 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <FindingsSheet audit={audit} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

export default function AuditCard() {
  const { t } = useTranslation();
  const query = useLiveDocument('audits', 'latest');
  const empty = (
    <Card>
      <ListItem
        icon="time-outline"
        tone="neutral"
        title={t('audit.empty.title')}
        subtitle={t('audit.empty.message')}
      />
    </Card>
  );
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} empty={empty}>
      {(audit) => <AuditResult audit={audit} />}
    </QueryView>
  );
}
