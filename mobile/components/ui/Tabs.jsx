import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACE } from '../../constants/theme';
import Container from './Container';
import Pill from './Pill';
import Text from './Text';
import Touchable from './Touchable';
import { useReducedMotion } from './useReducedMotion';

/** `options` is an array of `{ value, label, count? }`. */
export default function Tabs({ options, value, onChange }) {
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const isMotionReduced = useReducedMotion();
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SIZES.touch),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  function saveOffset(optionValue, offset) {
    setOffsets((current) => ({ ...current, [optionValue]: offset }));
  }

  return (
    <View style={styles.bar}>
      <Container>
        <ScrollView
          ref={scrollRef}
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={(event) => saveOffset(option.value, event.nativeEvent.layout.x)}
                style={[styles.tab, isSelected && styles.selected]}
              >
                <Text variant="bodyStrong" color={isSelected ? 'brand' : 'secondary'}>
                  {option.label}
                </Text>
                {option.count ? (
                  <Pill label={option.count} tone={isSelected ? 'brand' : 'neutral'} />
                ) : null}
              </Touchable>
            );
          })}
        </ScrollView>
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.transparent,
  },
  selected: { borderBottomColor: COLORS.brand },
});
