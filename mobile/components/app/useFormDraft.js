import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { deleteFormDraft, findFormDraft, saveFormDraft } from '../../store/draftStore';
import { showToast } from '../ui/showToast';

/**
 * Stores the unsaved values of `form` while the app is in the background, where a phone that is low
 * on memory kills it, even behind the photo picker. The next form with this `formId` restores them.
 */
export function useFormDraft(formId, form) {
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const { isDirty, isSubmitting } = form.formState;

  const restoreDraft = useEffectEvent(() => {
    const values = findFormDraft(formId);
    if (!values) return;
    form.reset(values, { keepDefaultValues: true });
    showToast(t('ui.draftRestored'));
  });
  const syncDraft = useEffectEvent(() => {
    if (isAppActive) deleteFormDraft(formId);
    else if (isDirty && !isSubmitting) saveFormDraft(formId, form.getValues());
  });

  useEffect(() => restoreDraft(), []);
  useEffect(() => syncDraft(), [isAppActive]);
}
