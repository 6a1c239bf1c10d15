import { formatMoney } from '@fyeka/domain/money';
import { hasRefund } from '@fyeka/domain/returnStatus';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/joinDetails';
import { formatOrderTitle } from '../../lib/orderText';
import OfflineNotice from '../app/OfflineNotice';
import LineItem from '../shop/LineItem';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';
import ReturnPhotos from './ReturnPhotos';
import ReturnStatusPill from './ReturnStatusPill';
import ReturnTimeline from './ReturnTimeline';

function ReturnItemsCard({ returnRequest, refundNote }) {
  const { t } = useTranslation();
  const { reason, status, lines, photos, refundAmount } = returnRequest;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t(`returns.reason.${reason}`)}</Text>
        <ReturnStatusPill status={status} />
      </Row>
      {lines.map((line) => (
        <LineItem
          key={line.id}
          line={line}
          subtitle={joinDetails([
            t('returns.qtyOf', { qty: line.qty, orderedQty: line.orderedQty }),
            formatMoney(line.refundAmount),
          ])}
        />
      ))}
      {photos.length > 0 && <ReturnPhotos urls={photos} />}
      {hasRefund(returnRequest) && (
        <>
          <Divider />
          <ValueRow variant="total" label={t('returns.refund')} value={formatMoney(refundAmount)} />
          <Text variant="caption" color="secondary">
            {refundNote}
          </Text>
        </>
      )}
    </Card>
  );
}

/**
 * The return in `query`, as every role sees it. `notice` says what happens next, `refundNote` goes
 * under the amount, and `children` after the timeline.
 */
export default function ReturnScreen({
  query,
  fallbackHref,
  notice,
  refundNote,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const subtitle = query.data && formatOrderTitle(query.data.orderNumber);
  return (
    <Screen
      header={<Header title={t('returns.title')} subtitle={subtitle} fallbackHref={fallbackHref} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(returnRequest) => (
          <>
            <OfflineNotice />
            {notice}
            <ReturnItemsCard returnRequest={returnRequest} refundNote={refundNote} />
            <Card>
              <ReturnTimeline returnRequest={returnRequest} />
            </Card>
            {children}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
