import { useEffect } from 'react';

import { i18n } from '../../lib/i18n';
import { subscribeToLinkCopies } from '../../lib/shareLink';
import { showToast } from '../ui/showToast';

function showCopyToast(isCopied) {
  if (isCopied) showToast(i18n.t('links.copied'));
  else showToast(i18n.t('ui.copy.error'), { tone: 'danger' });
}

export function useLinkCopyToast() {
  useEffect(() => subscribeToLinkCopies(showCopyToast), []);
}
