import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOperatorDeals } from '../../hooks/useOperatorDeals';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import AdminDealCard from './AdminDealCard';

const STATUSES = ['live', 'scheduled', 'daily', 'ended'];
const ILLUSTRATIONS = { flashSales: 'flash', vouchers: 'voucher' };

export default function AdminDealList({ type }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const status = STATUSES.includes(params.status) ? params.status : STATUSES[0];
  const deals = useOperatorDeals(type, status);

  return (
    <PagedList
      query={deals}
      renderItem={({ item }) => (
        <AdminDealCard key={item.id} type={type} deal={item} isRepeat={status === 'daily'} />
      )}
      header={
        <ChipRow role="radiogroup" aria-label={t('dealAdmin.statusFilter')}>
          {STATUSES.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`dealAdmin.status.${value}`)}
              selected={value === status}
              onPress={() => router.setParams({ status: value })}
            />
          ))}
        </ChipRow>
      }
      empty={
        <EmptyState
          illustration={ILLUSTRATIONS[type]}
          title={t(`dealAdmin.empty.${status}`)}
          message={t(`dealAdmin.${type}.emptyMessage`)}
        />
      }
    />
  );
}
