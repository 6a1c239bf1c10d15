import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSellerReturns } from '../../hooks/useReturns';
import { SELLER_RETURN_TABS } from '../../lib/returns';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import Tabs from '../ui/Tabs';
import SellerReturnCard from './SellerReturnCard';

const renderReturn = ({ item }) => <SellerReturnCard returnRequest={item} />;

export default function SellerReturnsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState(SELLER_RETURN_TABS[0]);
  const query = useSellerReturns(tab);
  const options = SELLER_RETURN_TABS.map((value) => ({
    value,
    label: t(`returns.seller.tabs.${value}`),
  }));

  return (
    <Screen
      scroll={false}
      header={
        <>
          <Header title={t('returns.seller.title')} fallbackHref="/seller" />
          <Tabs options={options} value={tab} onChange={setTab} />
        </>
      }
    >
      <PagedList
        key={tab}
        query={query}
        renderItem={renderReturn}
        empty={
          <EmptyState
            illustration="orders"
            title={t(`returns.seller.empty.${tab}`)}
            message={t('returns.seller.empty.message')}
          />
        }
      />
    </Screen>
  );
}
