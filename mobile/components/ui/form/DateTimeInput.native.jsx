import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { COLORS } from '../../../constants/theme';
import Button from '../Button';
import Column from '../Column';
import Sheet from '../Sheet';
import PickerButton from './PickerButton';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', isoPrefix: '', icon: 'calendar-outline', iosDisplay: 'inline' },
  time: { pattern: 'HH:mm', isoPrefix: '2000-01-01T', icon: 'time-outline', iosDisplay: 'spinner' },
};
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' };

function getDefaultDate({ minimumDate, maximumDate }) {
  const now = new Date();
  if (minimumDate && now < minimumDate) return minimumDate;
  return maximumDate && now > maximumDate ? maximumDate : now;
}

/** Opens the system dialog on Android, and the system picker in a Sheet on iOS. */
export default function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  isInvalid,
  disabled,
}) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(null);
  const { pattern, isoPrefix, icon, iosDisplay } = MODES[mode];

  const parseValue = (text) => (text ? parseISO(isoPrefix + text) : undefined);
  const emitChange = (date) => onChange(lightFormat(date, pattern));
  const pickerProps = { mode, minimumDate: parseValue(min), maximumDate: parseValue(max) };

  function openPicker() {
    const initialDate = parseValue(value) ?? getDefaultDate(pickerProps);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => emitChange(date),
      });
    } else {
      setDraftDate(initialDate);
      setIsSheetOpen(true);
    }
  }

  function confirmDraft() {
    emitChange(draftDate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={
          mode === 'date'
            ? parseValue(value)?.toLocaleDateString(`${i18n.language}-TZ`, DATE_FORMAT)
            : value
        }
        icon={icon}
        isInvalid={isInvalid}
        disabled={disabled}
        onPress={openPicker}
      />
      <Sheet
        visible={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('common.done')} onPress={confirmDraft} />}
      >
        <Column align="center">
          <DateTimePicker
            {...pickerProps}
            value={draftDate}
            display={iosDisplay}
            locale={`${i18n.language}-TZ`}
            themeVariant="light"
            accentColor={COLORS.brand}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
        </Column>
      </Sheet>
    </>
  );
}
