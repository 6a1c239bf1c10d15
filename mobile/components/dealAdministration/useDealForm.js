import { buildSchedule, findScheduleProblem, getDealStatus } from '@fyeka/domain/dealSchedule';
import { getLocalDate, getLocalTime } from '@fyeka/domain/time';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { getServerTime } from '../../lib/clock';
import { showToast } from '../ui/showToast';
import { useDiscardGuard } from '../ui/useDiscardGuard';

function getDefaultSchedule(now) {
  return {
    startDate: getLocalDate(now),
    endDate: getLocalDate(now),
    startTime: getLocalTime(now),
    endTime: '00:00',
    isAllDay: true,
    repeatDaily: false,
    hasNoEnd: true,
  };
}

function parseSchedule({ isAllDay, hasNoEnd, ...fields }) {
  return buildSchedule({
    ...fields,
    ...(isAllDay && { startTime: null, endTime: null }),
    ...(fields.repeatDaily && hasNoEnd && { endDate: null }),
  });
}

function findScheduleFieldProblem(schedule) {
  const problem = findScheduleProblem(schedule, getServerTime());
  return problem && { ...problem, field: 'schedule.endDate' };
}

/**
 * A form for a deal of `type`: its own fields, and those of ScheduleFields under `schedule`.
 * `deal` in the result is the input as it would be submitted now.
 */
export function useDealForm({ type, action, defaultTerms, toTerms = (terms) => terms, check }) {
  const { t } = useTranslation();
  const toInput = ({ schedule, ...terms }) => ({ ...toTerms(terms), ...parseSchedule(schedule) });

  const form = useActionForm({
    action,
    toInput,
    defaultValues: { ...defaultTerms, schedule: getDefaultSchedule(getServerTime()) },
    check: (deal) => [...check(deal), findScheduleFieldProblem(deal)],
    onSuccess: (_, deal) => showSavedDeal(deal),
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function showSavedDeal(deal) {
    const status = deal.repeatDaily ? 'daily' : getDealStatus(deal, getServerTime());
    disableGuard();
    showToast(t(`dealAdmin.${type}.saved`));
    router.dismissTo({ pathname: '/admin/deals', params: { type, status } });
  }

  return { form, deal: toInput(useWatch({ control: form.control })) };
}
