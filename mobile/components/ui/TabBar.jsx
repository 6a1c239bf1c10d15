import { StyleSheet, View } from 'react-native';
import { COLORS, COMPACT_FONT_SCALE, SIZES, SPACE } from '../../constants/theme';
import Badge from './Badge';
import Container from './Container';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Reads the screen options `title`, `tabBarIconName` (a filled Ionicons name) and `tabBarBadge`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Container role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIconName, tabBarBadge } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? tabBarIconName : `${tabBarIconName}-outline`}
                size="lg"
                color={color}
              />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {title}
              </Text>
              <Badge count={tabBarBadge} style={styles.badge} />
            </Touchable>
          );
        })}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.surface },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    minHeight: SIZES.tabBar,
  },
  label: { fontWeight: '500' },
  badge: { position: 'absolute', top: SPACE.xs, left: '55%' },
});
