import { DAY_MS } from '@fyeka/domain/time';

import { addSignOutListener } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

/** `draft` is the `{ formId, values, savedAt }` of the form that was open when the app was left. */
const useDraftStore = createPersistedStore('formDraft', { draft: null });

addSignOutListener(() => useDraftStore.setState({ draft: null }));

export function saveFormDraft(formId, values) {
  useDraftStore.setState({ draft: { formId, values, savedAt: Date.now() } });
}

/** Returns the values saved for `formId` within the last day, or null. */
export function findFormDraft(formId) {
  const { draft } = useDraftStore.getState();
  return draft?.formId === formId && Date.now() - draft.savedAt < DAY_MS ? draft.values : null;
}

export function deleteFormDraft(formId) {
  if (useDraftStore.getState().draft?.formId === formId) useDraftStore.setState({ draft: null });
}
