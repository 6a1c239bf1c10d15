import { findReportProblem, REPORT_REASONS_BY_KIND } from '@fyeka/domain/reports';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useSubmitReport } from '../../hooks/useReports';
import OfflineNotice from '../app/OfflineNotice';
import Card from '../ui/Card';
import ChoiceField from '../ui/form/ChoiceField';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

/** `target` is `{ kind, targetId, threadId? }`, and `excerpt` is the text that identifies it. */
export default function ReportSheet({ target, excerpt, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { reason: null, note: '' },
    toInput: (values) => ({ ...target, ...values }),
    check: findReportProblem,
    action: useSubmitReport(),
    onSuccess: ({ isDuplicate }) => {
      showToast(t(isDuplicate ? 'reports.alreadySent' : 'reports.sent'));
      onClose();
    },
  });
  const reasonOptions = REPORT_REASONS_BY_KIND[target.kind].map((reason) => ({
    value: reason,
    label: t(`reports.reason.${reason}`),
  }));

  return (
    <FormSheet
      form={form}
      title={t(`reports.title.${target.kind}`)}
      isDirty={Boolean(form.formState.dirtyFields.note)}
      submitLabel={t('reports.submit')}
      onClose={onClose}
    >
      <OfflineNotice />
      {excerpt ? (
        <Card tone="neutral">
          <Text numberOfLines={3}>{excerpt}</Text>
        </Card>
      ) : null}
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('reports.reasonLabel')}
        options={reasonOptions}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('reports.noteLabel')}
        hint={t(target.kind === 'message' ? 'reports.messagePrivacy' : 'reports.privacy')}
      />
    </FormSheet>
  );
}
