import { useTranslation } from 'react-i18next';

import AppTabs from '../../../components/app/AppTabs';
import { useParcelChangeRefresh } from '../../../hooks/useParcelChangeRefresh';

export default function SellerTabsLayout() {
  const { t } = useTranslation();
  useParcelChangeRefresh('sellerId', 'parcels');
  const tabs = [
    { name: 'index', title: t('tabs.today'), icon: 'today' },
    { name: 'listings', title: t('tabs.listings'), icon: 'pricetags' },
    { name: 'orders', title: t('tabs.orders'), icon: 'cube' },
    { name: 'money', title: t('tabs.money'), icon: 'wallet' },
    { name: 'more', title: t('tabs.more'), icon: 'grid' },
  ];
  return <AppTabs tabs={tabs} />;
}
