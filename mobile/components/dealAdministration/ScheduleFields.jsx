import { getLocalDate } from '@fyeka/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../lib/clock';
import Card from '../ui/Card';
import DateField from '../ui/form/DateField';
import SwitchField from '../ui/form/SwitchField';
import TimeField from '../ui/form/TimeField';
import Text from '../ui/Text';

export default function ScheduleFields({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation();
  const { startDate, isAllDay, repeatDaily, hasNoEnd } = useWatch({ control, name: 'schedule' });
  const rules = { required: t('errors.required') };
  const getFieldProps = (name) => ({
    control,
    name: `schedule.${name}`,
    label: t(`dealAdmin.schedule.${name}`),
  });

  function advanceEndDate({ target: { value: date } }) {
    if (date > getValues('schedule.endDate')) setValue('schedule.endDate', date);
  }

  return (
    <Card gap="md">
      <Text variant="heading">{t('dealAdmin.schedule.title')}</Text>
      <SwitchField {...getFieldProps('isAllDay')} hint={t('dealAdmin.schedule.timeZone')} />
      <SwitchField {...getFieldProps('repeatDaily')} hint={t('dealAdmin.schedule.repeatHint')} />
      {repeatDaily && <SwitchField {...getFieldProps('hasNoEnd')} />}
      <DateField
        {...getFieldProps('startDate')}
        rules={{ ...rules, onChange: advanceEndDate }}
        min={getLocalDate(getServerTime())}
      />
      {!isAllDay && <TimeField {...getFieldProps('startTime')} rules={rules} />}
      {!(repeatDaily && hasNoEnd) && (
        <DateField
          {...getFieldProps('endDate')}
          rules={rules}
          min={startDate}
          hint={t('dealAdmin.schedule.endDateHint')}
        />
      )}
      {!isAllDay && (
        <TimeField
          {...getFieldProps('endTime')}
          rules={rules}
          hint={t('dealAdmin.schedule.endTimeHint')}
        />
      )}
    </Card>
  );
}
