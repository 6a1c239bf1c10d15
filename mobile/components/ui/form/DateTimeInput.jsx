import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACE, TYPE } from '../../../constants/theme';
import Text from '../Text';
import { getFrameStyle } from './getFrameStyle';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];
const TIME_OPTIONS = HOURS.flatMap((hour) => MINUTES.map((minute) => `${hour}:${minute}`));
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' };

/** The browser's date or time input. Android and iOS use DateTimeInput.native.jsx. */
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
  const { i18n } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // A browser may put the month first, so a date is spelled out unless it is being edited.
  const isSpelledOut = mode === 'date' && Boolean(value) && !isFocused;
  const inputProps = {
    'aria-label': label,
    'aria-invalid': isInvalid,
    value: value ?? '',
    disabled,
    onChange: (event) => onChange(event.target.value),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    style: { ...INPUT_STYLE, color: isSpelledOut ? COLORS.transparent : COLORS.text },
  };

  // <input type="time"> follows the system's 12-hour setting, which Swahili reads six hours apart.
  return (
    <View style={getFrameStyle({ isFocused, isInvalid, disabled })}>
      {mode === 'date' ? (
        <input type="date" min={min} max={max} {...inputProps} />
      ) : (
        <select {...inputProps}>
          {[...new Set([inputProps.value, ...TIME_OPTIONS])].sort().map((time) => (
            <option key={time}>{time}</option>
          ))}
        </select>
      )}
      {isSpelledOut && (
        <Text aria-hidden variant="large" style={styles.date}>
          {new Date(value).toLocaleDateString(`${i18n.language}-TZ`, DATE_FORMAT)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
});

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: SIZES.touch,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: 'Roboto, system-ui, sans-serif',
  fontSize: TYPE.large.fontSize,
};
