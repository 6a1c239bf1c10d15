import { useEffect } from 'react';

import { useAlerts } from '../../hooks/useAlerts';
import { useCanStartBackgroundWork } from '../../hooks/useCanStartBackgroundWork';
import { useCartSync } from '../../hooks/useCartSync';
import { useOrderRecovery } from '../../hooks/useOrderRecovery';
import { useProfileSync } from '../../hooks/useProfileSync';
import { getErrorMessage, subscribeToErrors } from '../../lib/errors';
import { useLinkCopyToast } from './useLinkCopyToast';
import { showToast } from '../ui/showToast';

function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

/** Evaluates the product page's modules after start-up, instead of during the first card tap. */
function useProductScreenPreload() {
  const canStartBackgroundWork = useCanStartBackgroundWork();
  useEffect(() => {
    if (!canStartBackgroundWork) return;
    require('../productPage/ProductScreen');
    require('../productPage/ProductPreview');
    require('../productPage/ProductGallery');
    require('../productPage/ProductHeading');
  }, [canStartBackgroundWork]);
}

/** Runs the hooks that must stay active on every screen. */
export default function AppListeners() {
  useEffect(() => subscribeToErrors(showErrorToast), []);
  useProfileSync();
  useCartSync();
  useOrderRecovery();
  useLinkCopyToast();
  useAlerts();
  useProductScreenPreload();
  return null;
}
