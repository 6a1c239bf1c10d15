import { canAppealReturn, findAppealProblem } from '@fyeka/domain/returnStatus';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useAppealReturn } from '../../hooks/useReturns';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRefundDestination } from '../../lib/returnText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import NextStepNotice from './NextStepNotice';
import ReturnNoteSheet from './ReturnNoteSheet';
import ReturnScreen from './ReturnScreen';
import WithdrawReturnButton from './WithdrawReturnButton';

export default function BuyerReturnScreen({ returnId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isAppealing, setIsAppealing] = useState(false);
  const appealReturn = useAppealReturn();
  const query = useLiveDocument('returns', returnId);
  const mobileNumber = useDocument('returnContacts', returnId).data?.mobileNumber;
  const returnRequest = query.data;
  const now = useServerTime([returnRequest?.appealDeadline]);
  if (!returnRequest) return <ReturnScreen query={query} fallbackHref="/orders" />;

  const { orderId, storeId, storeName, paymentMethod, isOpen } = returnRequest;
  const orderHref = `/orders/${orderId}`;
  return (
    <ReturnScreen
      query={query}
      fallbackHref={orderHref}
      notice={<NextStepNotice returnRequest={returnRequest} audience="buyer" />}
      refundNote={formatRefundDestination({ paymentMethod, mobileNumber })}
      footer={
        canAppealReturn(returnRequest, now) && (
          <Button
            label={t('returns.appeal.title')}
            disabled={!isOnline}
            onPress={() => setIsAppealing(true)}
          />
        )
      }
    >
      <Card gap="none">
        <ListItem
          icon="chatbubble-outline"
          tone="transit"
          title={t('orders.messageStore')}
          subtitle={storeName}
          onPress={() => router.push(`/chat/new?storeId=${storeId}`)}
        />
        <ListItem
          icon="receipt-outline"
          title={t('returns.viewOrder')}
          onPress={() => router.dismissTo(orderHref)}
        />
      </Card>
      {isOpen && <WithdrawReturnButton returnId={returnId} />}
      {isAppealing && (
        <ReturnNoteSheet
          name="appeal"
          action={appealReturn}
          input={{ returnId }}
          check={findAppealProblem}
          onClose={() => setIsAppealing(false)}
        />
      )}
    </ReturnScreen>
  );
}
