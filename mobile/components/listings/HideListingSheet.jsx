import { findHideReasonProblem } from '@fyeka/domain/listing';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useModerateListing } from '../../hooks/useListings';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

/** Lets the operator hide `listing`, `{ id, title }`, with a reason that its seller is told. */
export default function HideListingSheet({ listing, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { reason: '' },
    toInput: ({ reason }) => ({ productId: listing.id, isHidden: true, reason }),
    check: ({ reason }) => findHideReasonProblem(reason),
    action: useModerateListing(() => showToast(t('listings.hidden'))),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('listings.moderation.title')}
      submitVariant="danger"
      submitLabel={t('listings.moderation.hide')}
      onClose={onClose}
    >
      <Text color="secondary">{listing.title}</Text>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('listings.moderation.reason')}
        hint={t('listings.moderation.reasonHint')}
      />
    </FormSheet>
  );
}
