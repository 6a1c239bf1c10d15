import { create } from 'zustand';

export const useDialogStore = create(() => ({ request: null }));

export function resolveDialog(isConfirmed) {
  const { request } = useDialogStore.getState();
  useDialogStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/**
 * Resolves to true if the user confirms. A dialog that is already open resolves to false.
 * `options` is `{ title, message?, confirmLabel?, cancelLabel?, isDestructive? }`.
 */
export function confirmAction(options) {
  resolveDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}
