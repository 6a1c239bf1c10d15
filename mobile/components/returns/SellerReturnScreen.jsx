import { findDecisionProblem, SELLER_DECISIONS } from '@fyeka/domain/returnStatus';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useDecideReturn } from '../../hooks/useReturns';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import Row from '../ui/Row';
import NextStepNotice from './NextStepNotice';
import ReceiveReturnSheet from './ReceiveReturnSheet';
import ReturnNoteSheet from './ReturnNoteSheet';
import ReturnScreen from './ReturnScreen';

const FALLBACK_HREF = '/seller/returns';
const ACTIONS_BY_STATUS = { requested: ['reject', 'approve'], approved: ['receive'] };

const getButtonVariant = (action) => (action === 'reject' ? 'danger' : 'primary');

function ActionButtons({ actions, onSelect }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Row gap="md" align="stretch">
      {actions.map((action) => (
        <Button
          key={action}
          flex
          variant={getButtonVariant(action)}
          label={t(`returns.${action}.action`)}
          disabled={!isOnline}
          onPress={() => onSelect(action)}
        />
      ))}
    </Row>
  );
}

export default function SellerReturnScreen() {
  const { t } = useTranslation();
  const { id: returnId } = useLocalSearchParams();
  const [selectedAction, setSelectedAction] = useState(null);
  const decideReturn = useDecideReturn();
  const query = useLiveDocument('returns', returnId);
  const returnRequest = query.data;
  if (!returnRequest) return <ReturnScreen query={query} fallbackHref={FALLBACK_HREF} />;

  const actions = ACTIONS_BY_STATUS[returnRequest.status];
  const closeSheet = () => setSelectedAction(null);
  return (
    <ReturnScreen
      query={query}
      fallbackHref={FALLBACK_HREF}
      notice={<NextStepNotice returnRequest={returnRequest} audience="seller" />}
      refundNote={t('returns.seller.refundNote')}
      footer={actions && <ActionButtons actions={actions} onSelect={setSelectedAction} />}
    >
      <Card>
        <ListItem
          icon="receipt-outline"
          title={t('returns.viewOrder')}
          subtitle={returnRequest.buyerName}
          onPress={() => router.push(`/seller/parcel/${returnRequest.parcelId}`)}
        />
      </Card>
      {SELLER_DECISIONS.includes(selectedAction) && (
        <ReturnNoteSheet
          name={selectedAction}
          variant={getButtonVariant(selectedAction)}
          action={decideReturn}
          input={{ returnId, decision: selectedAction }}
          check={findDecisionProblem}
          onClose={closeSheet}
        />
      )}
      {selectedAction === 'receive' && (
        <ReceiveReturnSheet returnRequest={returnRequest} onClose={closeSheet} />
      )}
    </ReturnScreen>
  );
}
