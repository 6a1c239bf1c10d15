import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useShopConfig } from '../../hooks/useShopConfig';
import { useIsSlashEnabled } from '../../hooks/useSlash';
import { useRuleToEdit } from '../../hooks/useSlashRules';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SlashRuleForm from './SlashRuleForm';

/** With the route parameter `productId`, the form starts from that product's rule. */
export default function SlashRuleScreen() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams();
  const shopConfig = useShopConfig();
  const isEnabled = useIsSlashEnabled();
  const rule = useRuleToEdit(productId);
  const header = (
    <Header title={t('slashRules.title')} fallbackHref="/admin/deals?type=slashRules" />
  );

  if (shopConfig.data && !isEnabled) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="lock"
          title={t('errors.slashDisabled')}
          message={t('slashRules.needsSms')}
        />
      </Screen>
    );
  }
  if (productId && rule.data === undefined) {
    return (
      <Screen header={header}>
        <QueryView query={rule} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }
  return <SlashRuleForm initialRule={rule.data} header={header} />;
}
