import { formatCode, normalizeCode } from '@fyeka/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchText } from '../../hooks/useSearchText';
import { useTransferSearch } from '../../hooks/useSettlements';
import { STATUS_TONES } from '../orders/statusTones';
import EmptyState from '../ui/EmptyState';
import SearchField from '../ui/SearchField';
import QueueCard from './QueueCard';
import QueueScreen from './QueueScreen';
import TransferSheet from './TransferSheet';

export default function TransferQueueScreen() {
  const { t } = useTranslation();
  const { text, typedText, setTypedText } = useSearchText();
  const [selectedOrder, setSelectedOrder] = useState(null);
  const numberPrefix = normalizeCode(text);
  const searchProps = {
    query: useTransferSearch(numberPrefix),
    empty: (
      <EmptyState
        illustration="search"
        title={t('queues.transfers.noMatch')}
        message={t('queues.transfers.noMatchHint')}
      />
    ),
  };

  const renderOrder = ({ item: order }) => (
    <QueueCard
      title={order.buyerName || t('returns.actor.buyer')}
      status={t(`orders.status.${order.status}`)}
      tone={STATUS_TONES[order.status]}
      amount={order.total}
      details={[
        t('queues.transfers.reference', { number: formatCode(order.number) }),
        order.buyerPhone && t('queues.buyerPhone', { phone: order.buyerPhone }),
        order.status === 'placed' &&
          t('queues.transfers.heldUntil', { deadline: order.paymentDeadline }),
      ]}
      actionLabel={t('queues.transfers.action')}
      onAction={() => setSelectedOrder(order)}
    />
  );

  return (
    <QueueScreen
      name="transfers"
      toolbar={
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('queues.transfers.search')}
        />
      }
      renderItem={renderOrder}
      {...(numberPrefix !== '' && searchProps)}
    >
      {selectedOrder && (
        <TransferSheet order={selectedOrder} onClose={() => setSelectedOrder(null)} />
      )}
    </QueueScreen>
  );
}
