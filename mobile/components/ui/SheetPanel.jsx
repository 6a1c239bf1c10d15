import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, DURATIONS, MAX_WIDTHS, RADIUS, SPACE } from '../../constants/theme';
import { USE_NATIVE_DRIVER } from './animation';
import Column from './Column';
import ContentScrollView from './ContentScrollView';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import { useReducedMotion } from './useReducedMotion';

const SLIDE_DISTANCE = 80;

export default function SheetPanel({
  title,
  onClose,
  header,
  footer,
  scroll = true,
  fullHeight = !scroll,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : DURATIONS.transition,
      useNativeDriver: USE_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, translateY]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        fullHeight && styles.fullHeight,
        { paddingBottom: insets.bottom, transform: [{ translateY }] },
      ]}
    >
      <Row style={styles.titleRow}>
        <Text flex variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
      </Row>
      {header ? (
        <Column gap="sm" style={styles.header}>
          {header}
        </Column>
      ) : null}
      {scroll ? (
        <ContentScrollView contentContainerStyle={styles.content}>{children}</ContentScrollView>
      ) : (
        <Column flex>{children}</Column>
      )}
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
  fullHeight: { flexGrow: 1 },
  titleRow: { padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { paddingVertical: SPACE.sm },
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
