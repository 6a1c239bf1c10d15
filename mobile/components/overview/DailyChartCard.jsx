import { sumBy } from '@fyeka/domain/collections';
import { parseLocalDateTime } from '@fyeka/domain/time';
import { useTranslation } from 'react-i18next';

import { formatDayAndMonth } from '../../lib/dates';
import { formatWeekday } from '../today/formatWeekday';
import BarChart from '../ui/BarChart';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

// Chart labels must be unique, which weekdays are only within one week.
const MAX_WEEKDAY_LABELS = 7;

/** Charts one `field` of the daily summaries in `days`. A summary's `id` is its date. */
export default function DailyChartCard({ days, field, formatValue }) {
  const { t } = useTranslation();
  const title = t(`overview.${field}.title`);
  const total = sumBy(days, (day) => day[field]);
  const formatLabel = (date) =>
    days.length > MAX_WEEKDAY_LABELS
      ? formatDayAndMonth(parseLocalDateTime(date))
      : formatWeekday(date);
  const points = days.map((day) => ({ label: formatLabel(day.id), value: day[field] }));

  return (
    <Card grow>
      <ValueRow variant="total" label={title} value={formatValue(total)} />
      {total > 0 ? (
        // The padding leaves room for the date under the first bar.
        <Column padding="sm">
          <BarChart data={points} label={title} formatValue={formatValue} />
        </Column>
      ) : (
        <Text color="secondary">{t(`overview.${field}.empty`)}</Text>
      )}
    </Card>
  );
}
