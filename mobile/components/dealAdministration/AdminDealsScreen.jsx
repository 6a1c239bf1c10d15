import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import SlashRuleList from './SlashRuleList';
import Button from '../ui/Button';
import Header from '../ui/Header';
import Screen from '../ui/Screen';
import Tabs from '../ui/Tabs';
import AdminDealList from './AdminDealList';

const FORM_ROUTES = {
  flashSales: '/admin/deal/flash-sale',
  vouchers: '/admin/deal/voucher',
  slashRules: '/admin/deal/slash-rule',
};
const TYPES = Object.keys(FORM_ROUTES);

/** The route parameters `type` and `status` select the list, so that a form can open its result. */
export default function AdminDealsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const type = TYPES.includes(params.type) ? params.type : TYPES[0];

  return (
    <Screen
      scroll={false}
      header={
        <>
          <Header large title={t('tabs.deals')} />
          <Tabs
            options={TYPES.map((value) => ({ value, label: t(`dealAdmin.${value}.tab`) }))}
            value={type}
            onChange={(value) => router.setParams({ type: value })}
          />
        </>
      }
      footer={
        <Button
          icon="add"
          label={t(`dealAdmin.${type}.create`)}
          onPress={() => router.push(FORM_ROUTES[type])}
        />
      }
    >
      {type === 'slashRules' ? <SlashRuleList /> : <AdminDealList key={type} type={type} />}
    </Screen>
  );
}
