import { useTranslation } from 'react-i18next';

import { useShopConfig } from '../../hooks/useShopConfig';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import HelpTopicCard from './HelpTopicCard';
import { getHelpFigures, listHelpTopics } from './helpTopics';
import LegalLinks from './LegalLinks';
import SupportCard from './SupportCard';

function HelpContent({ shopConfig }) {
  const { t } = useTranslation();
  const { settings } = shopConfig;
  const figures = getHelpFigures(settings);
  return (
    <>
      <SectionHeader title={t('help.howItWorks')} />
      {listHelpTopics(shopConfig).map((topic) => (
        <HelpTopicCard key={topic.id} topic={topic} figures={figures} />
      ))}
      <SectionHeader title={t('help.contact')} />
      <SupportCard settings={settings} />
      <LegalLinks settings={settings} />
    </>
  );
}

export default function HelpScreen() {
  const { t } = useTranslation();
  const query = useShopConfig();
  return (
    <Screen
      header={<Header title={t('profile.links.help')} fallbackHref="/profile" />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(shopConfig) => <HelpContent shopConfig={shopConfig} />}
      </QueryView>
    </Screen>
  );
}
