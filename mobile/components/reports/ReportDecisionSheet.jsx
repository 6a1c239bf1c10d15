import { findReportDecisionProblem, REPORT_DECISIONS_BY_KIND } from '@fyeka/domain/reports';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useResolveReport } from '../../hooks/useReports';
import FormSheet from '../ui/form/FormSheet';
import OptionCardField from '../ui/form/OptionCardField';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';

const DECISION_ICONS = {
  hideListing: 'eye-off-outline',
  removeReview: 'trash-outline',
  blockSender: 'ban',
  dismiss: 'checkmark-circle-outline',
};

export default function ReportDecisionSheet({ report, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { decision: null, note: '' },
    toInput: (values) => ({ reportId: report.id, ...values }),
    check: (input) => findReportDecisionProblem(report, input),
    action: useResolveReport(),
    onSuccess: () => {
      showToast(t('reports.resolved'));
      onClose();
    },
  });
  const decisionOptions = REPORT_DECISIONS_BY_KIND[report.kind].map((decision) => ({
    value: decision,
    icon: DECISION_ICONS[decision],
    title: t(`reports.decision.${decision}.title`),
    subtitle: t(`reports.decision.${decision}.subtitle`),
  }));

  return (
    <FormSheet
      form={form}
      title={t(`reports.subject.${report.kind}`, { name: report.authorName || t('chat.customer') })}
      isDirty={Boolean(form.formState.dirtyFields.note)}
      submitLabel={t('reports.confirm')}
      onClose={onClose}
    >
      <OptionCardField
        control={form.control}
        name="decision"
        label={t('reports.decisionLabel')}
        options={decisionOptions}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('reports.decisionNote')}
        hint={t(report.kind === 'listing' ? 'reports.sellerNoteHint' : 'reports.internalNoteHint')}
      />
    </FormSheet>
  );
}
