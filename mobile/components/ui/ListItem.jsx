import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACE, TONES } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** `trailing` is inside the press target; `action` is outside it and may be a control. */
export default function ListItem({
  icon,
  tone = 'brand',
  leading,
  title,
  subtitle,
  numberOfLines,
  value,
  trailing,
  action,
  onPress,
  isDestructive,
  chevron = Boolean(onPress) && !action && !isDestructive,
  ...props
}) {
  const iconTone = isDestructive ? 'danger' : tone;
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container onPress={onPress} style={styles.item} {...props}>
        {icon ? (
          <View style={[styles.icon, { backgroundColor: TONES[iconTone].tint }]}>
            <Icon name={icon} tone={iconTone} />
          </View>
        ) : (
          leading
        )}
        <Column flex style={styles.text}>
          <Text
            variant="bodyStrong"
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={numberOfLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value !== undefined && (
          <Text color="secondary" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
        {chevron && <Icon name="chevron-forward" color="secondary" />}
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZES.field,
    paddingVertical: SPACE.xs,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  text: { paddingVertical: SPACE.xxs },
  value: { maxWidth: '45%' },
});
