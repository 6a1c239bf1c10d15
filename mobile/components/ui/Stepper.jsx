import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, COMPACT_FONT_SCALE, RADIUS, SIZES, TYPE } from '../../constants/theme';
import { useNumberPadProps } from './form/useNumberPadProps';
import IconButton from './IconButton';
import Row from './Row';

/** Calls `onChange` on each keystroke, always with an integer from `min` to `max`. */
export default function Stepper({ value, onChange, min = 1, max = 99999, label, disabled }) {
  const { t } = useTranslation();
  const numberPadProps = useNumberPadProps();
  // The text being typed, which may be empty or below `min`; null shows `value`.
  const [draft, setDraft] = useState(null);
  const [previousValue, setPreviousValue] = useState(value);
  const clampQuantity = (quantity) => Math.max(min, Math.min(max, quantity));

  // A `value` set by the parent while the input has focus replaces the draft.
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== clampQuantity(Number(draft))) setDraft(null);
  }

  function emitChange(quantity) {
    const clampedQuantity = clampQuantity(quantity);
    if (clampedQuantity !== value) onChange(clampedQuantity);
  }

  function handleStep(difference) {
    setDraft(null);
    emitChange(value + difference);
  }

  function handleChangeText(text) {
    const digits = text.trim().replace(/[,. ](?=\d{3}\b)/g, '');
    if (!/^\d*$/.test(digits)) return;
    setDraft(Number(digits) > max ? String(max) : digits);
    if (digits || min === 0) emitChange(Number(digits));
  }

  function handleBlur() {
    if (draft === '') emitChange(min);
    setDraft(null);
  }

  return (
    <Row role="group" aria-label={label}>
      <Row gap="none" style={styles.frame}>
        <IconButton
          icon="remove"
          color="brand"
          label={t('ui.stepper.decrease')}
          disabled={disabled || value <= min}
          onPress={() => handleStep(-1)}
        />
        <TextInput
          aria-label={label ?? t('ui.stepper.quantity')}
          value={draft ?? String(value)}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          readOnly={disabled}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.input}
          {...numberPadProps}
        />
        <IconButton
          icon="add"
          color="brand"
          label={t('ui.stepper.increase')}
          disabled={disabled || value >= max}
          onPress={() => handleStep(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.surface,
  },
  input: {
    width: SIZES.field,
    height: SIZES.touch,
    padding: 0,
    color: COLORS.text,
    fontSize: TYPE.largeStrong.fontSize,
    fontWeight: TYPE.largeStrong.fontWeight,
    textAlign: 'center',
  },
});
