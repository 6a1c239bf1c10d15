import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRADIENTS, RADIUS, SPACE } from '../../constants/theme';
import Container from './Container';

const OVERLAP_HEIGHT = 56;

/** Separate from Hero, so that a change of focus does not render the gradient. */
function FocusedStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** `overlap` extends the gradient behind the top of the content that follows. */
export default function Hero({ tone = 'brand', overlap, gap = 'md', children }) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={GRADIENTS[tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { paddingTop: insets.top }, overlap && styles.overlap]}
    >
      <FocusedStatusBar />
      <Container gap={gap} padding="lg">
        {children}
      </Container>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { borderBottomLeftRadius: RADIUS.hero, borderBottomRightRadius: RADIUS.hero },
  overlap: { paddingBottom: OVERLAP_HEIGHT, marginBottom: -(OVERLAP_HEIGHT + SPACE.lg) },
});
