import { StyleSheet } from 'react-native';
import { MAX_WIDTHS, RADIUS, SPACE, TONES } from '../../constants/theme';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Illustration from './Illustration';
import Text from './Text';

const CIRCLE_SIZE = 120;
const ICON_SIZE = 56;

export default function EmptyState({
  illustration,
  icon,
  tone = 'brand',
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <Column
        align="center"
        justify="center"
        style={[styles.circle, { backgroundColor: TONES[tone].tint }]}
      >
        {icon ? (
          <Icon name={icon} size={ICON_SIZE} tone={tone} />
        ) : (
          <Illustration name={illustration} />
        )}
      </Column>
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {actionLabel && onAction ? (
        <Button size="small" label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: RADIUS.round },
  text: { alignSelf: 'stretch' },
  action: { paddingHorizontal: SPACE.xl },
});
