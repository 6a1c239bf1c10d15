import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACE, TONES } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export default function Notice({
  tone = 'brand',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  dashed,
  style,
}) {
  const { ink, tint } = TONES[tone];
  return (
    <Row
      gap="md"
      style={[
        styles.notice,
        { backgroundColor: tint, borderColor: ink },
        dashed && styles.dashed,
        style,
      ]}
    >
      {icon ? <Icon name={icon} size={title ? 'lg' : 'md'} tone={tone} /> : null}
      <Column
        flex
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {message ? <Text tone={title ? 'neutral' : tone}>{message}</Text> : null}
      </Column>
      {actionLabel ? (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <Text variant="bodyStrong" tone={tone} align="right">
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: SIZES.touch, paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  text: { paddingVertical: SPACE.sm },
  action: { justifyContent: 'center', maxWidth: '35%' },
});
