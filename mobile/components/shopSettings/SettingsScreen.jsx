import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useShopConfig } from '../../hooks/useShopConfig';
import RoleSwitcher from '../profile/RoleSwitcher';
import Card from '../ui/Card';
import Header from '../ui/Header';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import { SETTING_SECTIONS } from './settingSections';

// Each has the route `/admin/<name>`.
const TOOLS = {
  orders: { icon: 'cube-outline', tone: 'brand' },
  accounts: { icon: 'people-outline', tone: 'transit' },
  categories: { icon: 'grid-outline', tone: 'slash' },
  ledger: { icon: 'book-outline', tone: 'success' },
  activity: { icon: 'time-outline', tone: 'waiting' },
};

function SectionLinks({ settings }) {
  const { t } = useTranslation();
  return (
    <Card gap="none">
      {SETTING_SECTIONS.map(({ id, icon, summarize }) => (
        <ListItem
          key={id}
          icon={icon}
          title={t(`shopSettings.sections.${id}.title`)}
          subtitle={summarize?.(settings) ?? t(`shopSettings.sections.${id}.summary`, settings)}
          onPress={() => router.push(`/admin/setting/${id}`)}
        />
      ))}
    </Card>
  );
}

export default function SettingsScreen() {
  const { t } = useTranslation();
  const shopConfig = useShopConfig({ staleTime: 0 });
  return (
    <Screen header={<Header large title={t('tabs.settings')} />} onRefresh={shopConfig.refetch}>
      <Card gap="none">
        {Object.entries(TOOLS).map(([name, style]) => (
          <ListItem
            key={name}
            {...style}
            title={t(`shopSettings.tools.${name}.title`)}
            subtitle={t(`shopSettings.tools.${name}.subtitle`)}
            onPress={() => router.push(`/admin/${name}`)}
          />
        ))}
      </Card>
      <SectionHeader title={t('shopSettings.shop')} />
      <QueryView query={shopConfig} skeleton={<ListSkeleton rowCount={SETTING_SECTIONS.length} />}>
        {({ settings }) => <SectionLinks settings={settings} />}
      </QueryView>
      <RoleSwitcher currentRole="admin" />
    </Screen>
  );
}
