import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrders } from '../../hooks/useOrders';
import { ORDER_TAB_STATUSES } from '../../lib/orders';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListItem from '../ui/ListItem';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import Tabs from '../ui/Tabs';
import OrderCard from './OrderCard';

const renderOrder = ({ item }) => <OrderCard order={item} />;

function QuickOrderLink() {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push('/quick-order')}>
      <ListItem
        chevron
        icon="repeat-outline"
        title={t('quickOrder.title')}
        subtitle={t('quickOrder.boughtBefore')}
      />
    </Card>
  );
}

export default function OrdersScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const orders = useOrders(tab);
  const tabs = Object.keys(ORDER_TAB_STATUSES).map((value) => ({
    value,
    label: t(`orders.tabs.${value}`),
  }));

  return (
    <Screen scroll={false} header={<Header title={t('orders.title')} fallbackHref="/profile" />}>
      <Tabs options={tabs} value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        query={orders}
        renderItem={renderOrder}
        header={tab === 'all' && orders.data?.length > 0 && <QuickOrderLink />}
        empty={
          <EmptyState
            illustration="orders"
            title={t(`orders.empty.${tab}`)}
            message={t('orders.empty.message')}
            actionLabel={t('orders.empty.action')}
            onAction={() => router.dismissTo('/')}
          />
        }
      />
    </Screen>
  );
}
