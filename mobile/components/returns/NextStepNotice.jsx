import { canAppealReturn } from '@fyeka/domain/returnStatus';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import Notice from '../ui/Notice';
import { RETURN_STATUS_STYLES } from './statusStyles';

function getStage(returnRequest, now) {
  const { status, escalateAt, refundId } = returnRequest;
  if (canAppealReturn(returnRequest, now)) return 'appealable';
  if (status === 'requested' && now >= escalateAt) return 'overdue';
  return status === 'refunded' && !refundId ? 'nothingDue' : status;
}

/** Tells `audience`, 'buyer' or 'seller', where the return stands and what to do next. */
export default function NextStepNotice({ returnRequest, audience }) {
  const { t } = useTranslation();
  const { status, storeName, refundAmount: amount, appealDeadline, escalateAt } = returnRequest;
  const deadline = appealDeadline ?? escalateAt;
  const textKey = `returns.next.${audience}.${getStage(returnRequest, useServerTime([deadline]))}`;
  const values = { storeName, amount, deadline };
  return (
    <Notice
      {...RETURN_STATUS_STYLES[status]}
      title={t(`${textKey}.title`, values)}
      message={t(`${textKey}.message`, values)}
    />
  );
}
