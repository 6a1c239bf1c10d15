import { getDealStatus } from '@fyeka/domain/dealSchedule';
import { getLocalTime } from '@fyeka/domain/time';
import { useTranslation } from 'react-i18next';

import { useStopDeal } from '../../hooks/useOperatorDeals';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDateTime } from '../../lib/dates';
import { getErrorMessage } from '../../lib/errors';
import { joinDetails } from '../../lib/joinDetails';
import { formatDealEnd } from '../deals/dealText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import { confirmAction } from '../ui/confirmAction';
import Notice from '../ui/Notice';
import Pill from '../ui/Pill';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';
import DealSummary from './DealSummary';

const STATUS_TONES = {
  live: 'success',
  scheduled: 'transit',
  daily: 'brand',
  ended: 'neutral',
  stopped: 'neutral',
};

function DealUsage({ type, deal }) {
  const { t } = useTranslation();
  const { qtySold, qtyLimit, used, totalUses, startAt, endAt, stoppedAt } = deal;
  const progress =
    type === 'vouchers'
      ? { value: used, max: totalUses, label: t('dealAdmin.used', { used, totalUses }) }
      : { value: qtySold, max: qtyLimit, label: t('deals.sold', { qtySold, qtyLimit }) };
  return (
    <>
      <ProgressBar {...progress} />
      <Row wrap justify="space-between" gap="xs">
        <Text variant="captionStrong">{progress.label}</Text>
        <Text variant="caption" color="secondary">
          {stoppedAt
            ? formatDateTime(stoppedAt)
            : t('dealAdmin.period', { startAt, end: formatDealEnd(endAt) })}
        </Text>
      </Row>
    </>
  );
}

function RepeatDetails({ type, repeat }) {
  const { t } = useTranslation();
  const { startAt, endAt, repeatUntil, skipped, qtyLimit, totalUses } = repeat;
  const times = { startTime: getLocalTime(startAt), endTime: getLocalTime(endAt) };
  const isAllDay = times.startTime === '00:00' && times.endTime === '00:00';
  const details = [
    isAllDay ? t('dealAdmin.schedule.isAllDay') : t('dealAdmin.hours', times),
    t(`dealAdmin.${type}.perDay`, { limit: qtyLimit ?? totalUses }),
    repeatUntil ? formatDealEnd(repeatUntil) : t('dealAdmin.schedule.hasNoEnd'),
  ];
  return (
    <>
      <Text variant="caption" color="secondary">
        {joinDetails(details)}
      </Text>
      {skipped && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          title={t('dealAdmin.skipped', { startAt: skipped.startAt })}
          message={getErrorMessage(skipped.problem)}
        />
      )}
    </>
  );
}

function StopButton({ type, deal }) {
  const { t } = useTranslation();
  const stopDeal = useStopDeal(() => showToast(t('dealAdmin.stop.done')));
  const name = deal.code ?? deal.title;

  async function confirmStop() {
    const isConfirmed = await confirmAction({
      title: t('dealAdmin.stop.title'),
      message: t(deal.repeatId ? 'dealAdmin.stop.repeatMessage' : 'dealAdmin.stop.message', {
        name,
      }),
      confirmLabel: t('dealAdmin.stop.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) stopDeal.run({ type, id: deal.id });
  }

  return (
    <Button
      size="small"
      variant="danger"
      label={t('dealAdmin.stop.action')}
      aria-label={`${t('dealAdmin.stop.action')}: ${name}`}
      loading={stopDeal.isPending}
      onPress={confirmStop}
    />
  );
}

/** With `isRepeat`, `deal` is a daily repeat rather than one of its days. */
export default function AdminDealCard({ type, deal, isRepeat }) {
  const { t } = useTranslation();
  const now = useServerTime([deal.startAt, deal.endAt]);
  const dealStatus = deal.stoppedAt ? 'stopped' : getDealStatus(deal, now);
  const status = isRepeat ? 'daily' : dealStatus;
  const canStop = status !== 'ended' && status !== 'stopped';

  return (
    <Card edge={deal.skipped ? 'waiting' : STATUS_TONES[status]}>
      <DealSummary type={type} deal={deal} />
      {isRepeat ? (
        <RepeatDetails type={type} repeat={deal} />
      ) : (
        <DealUsage type={type} deal={deal} />
      )}
      <Row>
        <Row flex wrap gap="xs">
          <Pill tone={STATUS_TONES[status]} label={t(`dealAdmin.status.${status}`)} />
          {deal.repeatId && !isRepeat ? (
            <Pill icon="repeat" label={t('dealAdmin.status.daily')} />
          ) : null}
          {deal.listed === false && (
            <Pill tone="neutral" icon="eye-off-outline" label={t('dealAdmin.unlisted')} />
          )}
        </Row>
        {canStop && <StopButton type={type} deal={deal} />}
      </Row>
    </Card>
  );
}
