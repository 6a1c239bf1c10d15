import { useEffect } from 'react';

import { useAlerts } from '../../hooks/useAlerts';
import { useCartSync } from '../../hooks/useCartSync';
import { useOrderRecovery } from '../../hooks/useOrderRecovery';
import { useProfileSync } from '../../hooks/useProfileSync';
import { getErrorMessage, subscribeToErrors } from '../../lib/errors';
import { useLinkCopyToast } from '../links/useLinkCopyToast';
import { showToast } from '../ui/showToast';

function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

/** Runs the hooks that must stay active on every screen. */
export default function AppListeners() {
  useEffect(() => subscribeToErrors(showErrorToast), []);
  useProfileSync();
  useCartSync();
  useOrderRecovery();
  useLinkCopyToast();
  useAlerts();
  return null;
}
