import type { WeightChart } from '@pet-care/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Row } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { Caption } from '@/components/ui/text';
import { lettering, space } from '@/theme';

const LABEL_WIDTH = 44;
/** Room for the dots at either end. */
const INSET = space.sm;
/** The library is given heights from 0 to this, and the labels separately. */
const SCALE = 100;

export function WeightLine({ chart, width, height }: { chart: WeightChart; width: number; height: number }): ReactNode {
  const { sky, glow, line, muted } = usePalette();
  const { points, weightLabels, dateLabels, isDense } = chart;
  const plotWidth = width - LABEL_WIDTH;
  const timeWidth = plotWidth - 2 * INSET;
  // A point's spacing is the gap after it, which makes the axis one of time and not of entries.
  const data = points.map(({ x, y }, index) => ({
    value: y * SCALE,
    spacing: ((points[index + 1]?.x ?? x) - x) * timeWidth,
  }));
  return (
    <View accessible role="img" aria-label={`Weight chart. ${chart.description}`} style={{ pointerEvents: 'none' }}>
      <LineChart
        data={data}
        width={plotWidth}
        height={height}
        initialSpacing={INSET + points[0]!.x * timeWidth}
        endSpacing={INSET}
        // The library closes the shaded area as if the points were evenly spaced, so it is told the average.
        spacing={((points.at(-1)!.x - points[0]!.x) * timeWidth) / (points.length - 1) || 1}
        disableScroll
        // Otherwise its timers run for seconds, though nothing is animated.
        animationDuration={0}
        maxValue={SCALE}
        noOfSections={weightLabels.length - 1}
        yAxisLabelTexts={weightLabels}
        yAxisLabelWidth={LABEL_WIDTH}
        yAxisTextStyle={{ color: muted, fontSize: lettering.small.fontSize }}
        yAxisLabelContainerStyle={{ justifyContent: 'flex-end', paddingRight: space.xs }}
        yAxisThickness={0}
        xAxisColor={line}
        xAxisLabelsHeight={space.xs}
        rulesType="solid"
        rulesColor={line}
        rulesLength={plotWidth}
        xAxisLength={plotWidth}
        color={sky}
        thickness={2}
        hideDataPoints={isDense}
        dataPointsColor={sky}
        dataPointsRadius={3.5}
        areaChart
        startFillColor={glow}
        endFillColor={glow}
        startOpacity={0.25}
        endOpacity={0.02}
      />
      <Row style={{ marginLeft: LABEL_WIDTH, justifyContent: dateLabels.length > 1 ? 'space-between' : 'center' }}>
        {dateLabels.map((label) => (
          <Caption key={label}>{label}</Caption>
        ))}
      </Row>
    </View>
  );
}
