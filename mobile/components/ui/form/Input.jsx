import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, MAX_FONT_SCALE, SIZES, SPACE, TYPE } from '../../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';
import { getFrameStyle } from './getFrameStyle';
import { useNumberPadProps } from './useNumberPadProps';

/** An unbound TextInput. `label` is for screen readers; Field renders a visible one. */
export default function Input({
  label,
  icon,
  prefix,
  suffix,
  action,
  isInvalid,
  disabled,
  multiline,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const numberPadProps = useNumberPadProps();

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        getFrameStyle({ isFocused, isInvalid, disabled }),
        action && styles.withAction,
        style,
      ]}
    >
      {icon ? <Icon name={icon} color="secondary" /> : null}
      {prefix ? (
        <Text variant="large" color="secondary">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        readOnly={disabled}
        multiline={multiline}
        placeholderTextColor={COLORS.secondary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multiline]}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...numberPadProps}
        {...props}
      />
      {suffix ? (
        <Text variant="large" color="secondary">
          {suffix}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  withAction: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touch,
    paddingHorizontal: 0,
    color: COLORS.text,
    fontSize: TYPE.large.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
});
