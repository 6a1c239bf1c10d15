import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import AppTabs from '../../../components/app/AppTabs';
import { useCartLineCount } from '../../../hooks/useCart';

export default function ShopperTabsLayout() {
  const { t } = useTranslation();
  // A new badge renders the whole tab navigator, so the tapped screen responds first.
  const cartLineCount = useDeferredValue(useCartLineCount());
  const tabs = useMemo(
    () => [
      { name: 'index', title: t('tabs.home'), icon: 'home' },
      { name: 'search', title: t('tabs.search'), icon: 'search' },
      { name: 'deals', title: t('tabs.deals'), icon: 'flash' },
      { name: 'cart', title: t('tabs.cart'), icon: 'cart', badge: cartLineCount },
      { name: 'profile', title: t('tabs.profile'), icon: 'person' },
    ],
    [t, cartLineCount],
  );
  return <AppTabs tabs={tabs} />;
}
