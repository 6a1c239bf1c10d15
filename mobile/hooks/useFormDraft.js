import { useEffect, useEffectEvent } from 'react';

import { deleteFormDraft, findFormDraft, saveFormDraft } from '../store/draftStore';
import { useIsAppActive } from './useIsAppActive';

/**
 * Stores the unsaved values of `form` while the app is in the background, where a phone that is low
 * on memory kills it, even behind the photo picker. The next form with this `formId` restores them.
 */
export function useFormDraft(formId, form) {
  const isAppActive = useIsAppActive();
  const { isDirty, isSubmitting } = form.formState;

  const restoreDraft = useEffectEvent(() => {
    const values = findFormDraft(formId);
    if (values) form.reset(values, { keepDefaultValues: true });
  });
  const syncDraft = useEffectEvent(() => {
    if (isAppActive) deleteFormDraft(formId);
    else if (isDirty && !isSubmitting) saveFormDraft(formId, form.getValues());
  });

  useEffect(() => restoreDraft(), []);
  useEffect(() => syncDraft(), [isAppActive]);
}
