import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACE } from '../../constants/theme';
import Input from './form/Input';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

/** With `onPress` it is a button that looks like the field, for opening a search screen. */
export default function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  onPress,
  ...props
}) {
  const { t } = useTranslation();

  if (onPress) {
    return (
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon name="search" color="secondary" />
        <Text color="secondary" numberOfLines={1}>
          {placeholder}
        </Text>
      </Touchable>
    );
  }
  return (
    <Input
      role="searchbox"
      icon="search"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      action={
        value ? (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('ui.clearText')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZES.field,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.surface,
  },
});
