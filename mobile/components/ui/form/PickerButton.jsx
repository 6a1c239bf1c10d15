import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { getFrameStyle } from './getFrameStyle';

/** Looks like an Input, shows the chosen value as `text`, and opens a picker. */
export default function PickerButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  disabled,
  onPress,
}) {
  const { t } = useTranslation();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={text ? `${label}: ${text}` : label}
      disabled={disabled}
      onPress={handlePress}
      style={[getFrameStyle({ isInvalid, disabled }), styles.button]}
    >
      <Text flex variant="large" color={text ? 'text' : 'secondary'} numberOfLines={2}>
        {text || placeholder || t('ui.select.placeholder')}
      </Text>
      <Icon name={icon} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACE.sm },
});
