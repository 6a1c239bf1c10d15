import { SIGN_IN_CODE_LENGTH } from '@fyeka/domain/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField, useClearByFocusCell } from 'react-native-confirmation-code-field';

import { COMPACT_FONT_SCALE, SIZES, SPACE } from '../../constants/theme';
import Field from '../ui/form/Field';
import { getFrameStyle } from '../ui/form/getFrameStyle';
import Text from '../ui/Text';

/** The `code` field as one box per digit. Calls `onComplete` when the last digit is entered. */
export default function CodeInput({ control, onComplete }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const [focusProps, getCellLayoutHandler] = useClearByFocusCell({ value, setValue: onChange });

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    // Typing after a refused code starts a new one.
    const isRestart =
      fieldState.invalid && value.length === SIGN_IN_CODE_LENGTH && digits.startsWith(value);
    const code = digits.slice(isRestart ? value.length : 0).slice(0, SIGN_IN_CODE_LENGTH);
    if (code === value && !isRestart) return;
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete();
  }

  function renderCell({ index, symbol, isFocused }) {
    return (
      <View
        key={index}
        aria-hidden
        onLayout={getCellLayoutHandler(index)}
        style={[getFrameStyle({ isFocused, isInvalid: fieldState.invalid }), styles.cell]}
      >
        <Text variant="code" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {symbol}
        </Text>
      </View>
    );
  }

  return (
    <Field error={fieldState.error?.message}>
      <CodeField
        {...focusProps}
        ref={ref}
        autoFocus
        aria-label={t('account.code.label')}
        value={value}
        onChangeText={handleChangeText}
        cellCount={SIGN_IN_CODE_LENGTH}
        // The default limit would cut a pasted "123 456" before its space is removed.
        maxLength={undefined}
        inputMode="numeric"
        rootStyle={styles.cells}
        renderCell={renderCell}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACE.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: SIZES.button, paddingHorizontal: 0 },
});
