import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MAX_WIDTHS, SPACE } from '../../constants/theme';
import Container from './Container';
import ContentScrollView from './ContentScrollView';
import { ContentWidthContext } from './ContentWidthContext';
import { useRefreshControl } from './useRefreshControl';

/** `header` and `footer` are fixed. `cover` is unpadded and scrolls with `children`. */
export default function Screen({
  header,
  cover,
  footer,
  scroll = true,
  padded = scroll,
  onRefresh,
  width = 'content',
  background = 'page',
  children,
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);

  const body = (
    <>
      {cover}
      <Container style={[scroll ? styles.grow : styles.fill, padded && styles.padded]}>
        {children}
      </Container>
    </>
  );

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  // The keyboard covers the bottom inset, hence the negative offset.
  return (
    <ContentWidthContext value={MAX_WIDTHS[width]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.fill,
          {
            backgroundColor: COLORS[background],
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {scroll ? (
          <ContentScrollView refreshControl={refreshControl} contentContainerStyle={styles.grow}>
            {body}
          </ContentScrollView>
        ) : (
          body
        )}
        <View style={[footer && styles.footer, { paddingBottom: bottomInset }]}>
          {footer ? (
            <Container gap="sm" style={styles.footerContent}>
              {footer}
            </Container>
          ) : null}
        </View>
        {cover && !header ? <View style={[styles.statusBar, { height: insets.top }]} /> : null}
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { gap: SPACE.md, padding: SPACE.lg },
  // Keeps the light status bar readable once a Hero in `cover` has scrolled away.
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: COLORS.brandDark },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.surface },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
