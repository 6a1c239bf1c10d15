import { countWindows, findScheduleProblem } from '@fyeka/domain/dealSchedule';
import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getServerTime } from '../../lib/clock';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import ValueRow from '../ui/ValueRow';

function MaxCostRow({ schedule, windowCost }) {
  const { t } = useTranslation();
  const now = getServerTime();
  if (findScheduleProblem(schedule, now)) return null;

  function formatCost() {
    if (windowCost === null) return t('dealAdmin.cost.unlimited');
    const windowCount = countWindows(schedule, now);
    if (windowCount === null) return t('dealAdmin.cost.perDay', { amount: windowCost });
    return formatMoney(windowCost * windowCount);
  }

  return (
    <ValueRow
      variant="strong"
      color={windowCost === null ? 'danger' : 'text'}
      label={t('dealAdmin.cost.label')}
      value={formatCost()}
    />
  );
}

/** `windowCost` is null if one window's cost has no cap, and undefined while it is not known. */
export default function DealFormFooter({ form, schedule, windowCost, label }) {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice />
      {windowCost !== undefined && <MaxCostRow schedule={schedule} windowCost={windowCost} />}
      <Button
        label={label}
        disabled={!isOnline}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
