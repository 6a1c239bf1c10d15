import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { COLORS, TYPE } from '../../constants/theme';

const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;
const THEME = {
  background: COLORS.surface,
  plotBackground: COLORS.surface,
  axis: COLORS.transparent,
  text: COLORS.text,
  mutedText: COLORS.secondary,
  series: [COLORS.brand],
  typography: { axisLabelSize: TYPE.caption.fontSize },
};

export default function BarChartPlot({ data, label, formatValue, width, height }) {
  function renderBar({ bar, selected }) {
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    const isHighlighted = selected || bar.dataIndex === data.length - 1;
    return (
      <Rect
        x={bar.x}
        y={bar.y + bar.height - barHeight}
        width={bar.width}
        height={barHeight}
        rx={Math.min(BAR_RADIUS, barHeight / 2)}
        fill={isHighlighted ? COLORS.brand : COLORS.brandSoft}
      />
    );
  }

  return (
    <BarChart
      data={data}
      xKey="label"
      series={[{ yKey: 'value', label }]}
      width={width}
      height={height}
      theme={THEME}
      barWidthRatio={0.9}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      formatYLabel={formatValue}
      interaction="tap"
      tooltip
      renderBar={renderBar}
    />
  );
}
