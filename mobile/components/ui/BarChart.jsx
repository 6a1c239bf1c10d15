import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import Skeleton from './Skeleton';
import Text from './Text';

function ChartSummary({ summary }) {
  return (
    <Text variant="caption" color="secondary" numberOfLines={6}>
      {summary}
    </Text>
  );
}

// The chart library and react-native-svg load only when a chart is first rendered.
// On the web that is a request, which can fail; the values are then shown as text.
const BarChartPlot = lazy(() => import('./BarChartPlot').catch(() => ({ default: ChartSummary })));

/** `data` is an array of `{ label, value }` with unique labels. Pressing a bar shows its value. */
export default function BarChart({ data, label, formatValue = String, height = 150 }) {
  const [width, setWidth] = useState(0);
  const summary = data.map((point) => `${point.label}: ${formatValue(point.value)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${summary}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      <Suspense fallback={<Skeleton height={height} />}>
        {width > 0 && (
          <BarChartPlot
            data={data}
            summary={summary}
            formatValue={formatValue}
            width={width}
            height={height}
          />
        )}
      </Suspense>
    </View>
  );
}
