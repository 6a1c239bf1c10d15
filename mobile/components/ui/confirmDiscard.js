import { confirmAction } from './confirmAction';

export function confirmDiscard(t) {
  return confirmAction({
    title: t('ui.discard.title'),
    message: t('ui.discard.message'),
    confirmLabel: t('ui.discard.confirm'),
    cancelLabel: t('ui.discard.cancel'),
    isDestructive: true,
  });
}
