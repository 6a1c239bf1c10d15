import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import QueueCard from '../queues/QueueCard';
import ReportedContent from './ReportedContent';

export default function ReportCard({ report, onDecide }) {
  const { t } = useTranslation();
  const { kind, authorName, reason, note, content, createdAt } = report;
  return (
    <QueueCard
      title={t(`reports.subject.${kind}`, { name: authorName || t('chat.customer') })}
      status={t(`reports.reason.${reason}`)}
      tone="danger"
      details={[note && t('reports.reporterNote', { note }), formatTimeAgo(createdAt)]}
      actionLabel={t('reports.decide')}
      onAction={onDecide}
    >
      <ReportedContent content={content} />
    </QueueCard>
  );
}
