import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACE } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** While offline, shows a banner at the top and extends the safe area of `children` below it. */
export default function OfflineBanner({ children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: Math.max(insets.top, bannerHeight) }),
    [isOnline, insets, bannerHeight],
  );

  return (
    <Column flex>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {!isOnline && (
        <Row
          role="status"
          aria-live="polite"
          justify="center"
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          style={[styles.banner, { paddingTop: insets.top + SPACE.sm }]}
        >
          <StatusBar style="light" />
          <Icon name="cloud-offline-outline" size="sm" color="inverse" />
          <Text variant="captionStrong" color="inverse">
            {t('app.offlineBanner')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: SPACE.sm,
    backgroundColor: COLORS.text,
  },
});
