import {
  getDisputeCause,
  getOperatorDecisions,
  SELLER_RESPONSE_DAYS,
} from '@fyeka/domain/returnStatus';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRefundDestination } from '../../lib/returnText';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import DisputeDecisionSheet from './DisputeDecisionSheet';
import DisputeEvidence from './DisputeEvidence';
import ReturnScreen from './ReturnScreen';
import { RETURN_STATUS_STYLES } from './statusStyles';

const FALLBACK_HREF = '/admin/queue/disputes';

function DisputeNotice({ returnRequest, isEscalated }) {
  const { t } = useTranslation();
  if (returnRequest.status === 'received') {
    return (
      <Notice
        {...RETURN_STATUS_STYLES.received}
        title={t('orders.refunds.due', { amount: returnRequest.refundAmount })}
        actionLabel={t('queues.disputes.openRefunds')}
        onAction={() => router.push('/admin/queue/refunds')}
      />
    );
  }
  if (!isEscalated) return null;
  const textKey = `queues.disputes.cause.${getDisputeCause(returnRequest)}`;
  return (
    <Notice
      {...RETURN_STATUS_STYLES.disputed}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { days: SELLER_RESPONSE_DAYS })}
    />
  );
}

export default function DisputeScreen() {
  const { t } = useTranslation();
  const { id: returnId } = useLocalSearchParams();
  const isOnline = useIsOnline();
  const [isDeciding, setIsDeciding] = useState(false);
  const query = useLiveDocument('returns', returnId);
  const contact = useDocument('returnContacts', returnId).data;
  const returnRequest = query.data;
  const now = useServerTime([returnRequest?.escalateAt]);
  if (!returnRequest) return <ReturnScreen query={query} fallbackHref={FALLBACK_HREF} />;

  const decisions = getOperatorDecisions(returnRequest, now);
  const isEscalated = decisions.length > 0;
  return (
    <ReturnScreen
      query={query}
      fallbackHref={FALLBACK_HREF}
      notice={<DisputeNotice returnRequest={returnRequest} isEscalated={isEscalated} />}
      refundNote={formatRefundDestination({
        ...returnRequest,
        mobileNumber: contact?.mobileNumber,
      })}
      footer={
        isEscalated && (
          <Button
            label={t('returns.decide')}
            disabled={!isOnline}
            onPress={() => setIsDeciding(true)}
          />
        )
      }
    >
      <DisputeEvidence returnRequest={returnRequest} buyerPhone={contact?.contactPhone} />
      {isDeciding && isEscalated && (
        <DisputeDecisionSheet
          returnRequest={returnRequest}
          decisions={decisions}
          onClose={() => setIsDeciding(false)}
        />
      )}
    </ReturnScreen>
  );
}
