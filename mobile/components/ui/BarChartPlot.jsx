import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { COLORS, SPACE, TYPE } from '../../constants/theme';
import Text from './Text';

const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;
const MAX_FULLY_LABELLED_COUNT = 7;
const THEME = {
  background: COLORS.transparent,
  plotBackground: COLORS.transparent,
  axis: COLORS.transparent,
  mutedText: COLORS.secondary,
  typography: {
    axisLabelSize: TYPE.caption.fontSize,
    fontFamily: Platform.select({ web: 'Roboto, system-ui, sans-serif' }),
  },
};

// The library reserves the width of the y-axis labels even when they are hidden.
const formatHiddenLabel = () => '';

export default function BarChartPlot({ data, formatValue, width, height }) {
  const [selectedLabel, setSelectedLabel] = useState(null);
  const selectedPoint = data.find((point) => point.label === selectedLabel) ?? data.at(-1);
  if (!selectedPoint) return null;
  const values = data.map((point) => point.value);

  function renderBar({ bar }) {
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <Rect
        x={bar.x}
        y={bar.y + bar.height - barHeight}
        width={bar.width}
        height={barHeight}
        rx={Math.min(BAR_RADIUS, barHeight / 2)}
        fill={data[bar.dataIndex] === selectedPoint ? COLORS.brand : COLORS.brandSoft}
      />
    );
  }

  return (
    <View style={styles.plot}>
      <BarChart
        data={data}
        xKey="label"
        yKey="value"
        yDomain={[Math.min(0, ...values), Math.max(1, ...values)]}
        width={width + 2 * SPACE.lg}
        height={height - SPACE.xs}
        theme={THEME}
        barWidthRatio={0.9}
        labelStrategy={data.length <= MAX_FULLY_LABELLED_COUNT ? 'show' : 'auto'}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        formatYLabel={formatHiddenLabel}
        interaction={{
          mode: 'tap',
          onSelect: ({ dataIndex }) => setSelectedLabel(data[dataIndex].label),
        }}
        renderBar={renderBar}
      />
      <Text
        variant="captionStrong"
        color="brand"
        style={styles.caption}
      >{`${selectedPoint.label} · ${formatValue(selectedPoint.value)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the library's padding, so that the bars align with the surrounding text.
  plot: { marginHorizontal: -SPACE.lg, paddingTop: SPACE.xs },
  caption: { position: 'absolute', top: 0, left: SPACE.lg },
});
