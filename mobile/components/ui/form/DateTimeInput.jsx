import { useState } from 'react';
import { View } from 'react-native';
import { COLORS, SIZES, TYPE } from '../../../constants/theme';
import { getFrameStyle } from './getFrameStyle';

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
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={getFrameStyle({ isFocused, isInvalid, disabled })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value ?? ''}
        min={min}
        max={max}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: SIZES.touch,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  color: COLORS.text,
  fontFamily: 'Roboto, system-ui, sans-serif',
  fontSize: TYPE.large.fontSize,
};
