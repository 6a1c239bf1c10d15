import { StyleSheet } from 'react-native';
import { MAX_WIDTHS, RADIUS, SPACE, TONES } from '../../constants/theme';
import Button from './Button';
import Column from './Column';
import Illustration from './Illustration';
import Text from './Text';

export default function EmptyState({
  illustration,
  tone = 'brand',
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <Column padding="xl" style={[styles.circle, { backgroundColor: TONES[tone].tint }]}>
        <Illustration name={illustration} />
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
  circle: { borderRadius: RADIUS.round },
  text: { alignSelf: 'stretch' },
  action: { paddingHorizontal: SPACE.xl },
});
