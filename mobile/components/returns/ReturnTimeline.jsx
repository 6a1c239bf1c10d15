import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import Timeline from '../ui/Timeline';

const REMAINING_STEPS = {
  requested: ['approved', 'received', 'refunded'],
  approved: ['received', 'refunded'],
  disputed: ['decided'],
  received: ['refunded'],
};
const FAILED_STATUSES = ['rejected', 'withdrawn'];

// The operator accepts a return without receiving its goods.
const getStepName = ({ status, actor }) =>
  status === 'received' && actor === 'operator' ? 'upheld' : status;

export default function ReturnTimeline({ returnRequest }) {
  const { t } = useTranslation();
  const pastSteps = returnRequest.timeline.map((step) => {
    const byline = joinDetails([t(`returns.actor.${step.actor}`), formatDateTime(step.at)]);
    return {
      title: t(`returns.step.${getStepName(step)}`),
      subtitle: step.note ? `${byline}\n“${step.note}”` : byline,
      status: FAILED_STATUSES.includes(step.status) ? 'failed' : 'done',
    };
  });
  const remainingSteps = (REMAINING_STEPS[returnRequest.status] ?? []).map((name) => ({
    title: t(`returns.step.${name}`),
    status: 'pending',
  }));
  return <Timeline steps={[...pastSteps, ...remainingSteps]} />;
}
