import { useTranslation } from 'react-i18next';

import AppTabs from '../../../components/app/AppTabs';

export default function AdminTabsLayout() {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', title: t('tabs.overview'), icon: 'stats-chart' },
    { name: 'queues', title: t('tabs.queues'), icon: 'file-tray-full' },
    { name: 'deals', title: t('tabs.deals'), icon: 'flash' },
    { name: 'stores', title: t('tabs.stores'), icon: 'storefront' },
    { name: 'settings', title: t('tabs.settings'), icon: 'settings' },
  ];
  return <AppTabs tabs={tabs} />;
}
