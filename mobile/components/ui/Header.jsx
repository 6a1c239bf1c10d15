import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, COMPACT_FONT_SCALE, SIZES, SPACE } from '../../constants/theme';
import BackButton from './BackButton';
import Column from './Column';
import Container from './Container';
import Row from './Row';
import Text from './Text';

/** `large` is the left-aligned header of a tab; `onHero` is the transparent one inside a Hero. */
export default function Header({
  title,
  subtitle,
  large,
  onHero,
  showBack = !large,
  fallbackHref,
  actions,
  children,
}) {
  const insets = useSafeAreaInsets();
  const align = large ? 'left' : 'center';

  const titleRow = (
    <Row gap="xs">
      {showBack && <BackButton fallbackHref={fallbackHref} variant={onHero ? 'onHero' : 'plain'} />}
      {!showBack && !large && <View style={styles.side} />}
      <Column flex style={large && styles.reversed}>
        {title ? (
          <Text
            variant={large ? 'title' : 'heading'}
            color={onHero ? 'inverse' : 'text'}
            align={align}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={subtitle && !large ? 1 : 2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color={onHero ? 'inverse' : 'secondary'}
            align={align}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={onHero ? 'sm' : 'none'} justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
  if (onHero) return titleRow;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Container style={[styles.titleRow, large && styles.large]}>{titleRow}</Container>
      {children ? (
        <Container gap="sm" style={styles.accessory}>
          {children}
        </Container>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  titleRow: { padding: SPACE.sm },
  large: { paddingHorizontal: SPACE.lg },
  reversed: { flexDirection: 'column-reverse' },
  side: { minWidth: SIZES.touch, minHeight: SIZES.touch },
  accessory: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
