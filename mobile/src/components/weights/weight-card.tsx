// The latest weight, its change and the chart.
import {
  CHART_RANGES,
  buildWeightChart,
  dateAt,
  dayOfDate,
  describeDay,
  describeWeight,
  describeWeightChange,
  type ChartRange,
  type Weight,
  type WeightUnit,
} from '@pet-care/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Segments } from '@/components/ui/segments';
import { Caption, Text } from '@/components/ui/text';
import { UNIT_OPTIONS } from './use-weights';
import { WeightDrawing } from './weight-drawing';

const RANGE_OPTIONS = CHART_RANGES.map((range) => [range, range] as const);
const PLOT_HEIGHT = 150;
const TRENDS = ['trendingDown', 'minus', 'trendingUp'] as const;

interface Props {
  /** Newest first, and at least one. */
  weights: readonly Weight[];
  unit: WeightUnit;
  range: ChartRange;
  onUnit(unit: WeightUnit): void;
  onRange(range: ChartRange): void;
}

export function WeightCard({ weights, unit, range, onUnit, onRange }: Props): ReactNode {
  const [latest, previous] = [weights[0]!, weights[1]];
  const { zone, today } = useHouseholdDay(latest);
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => buildWeightChart(weights, { range, unit, zone, today: dayOfDate(today) }),
    [weights, range, unit, zone, today],
  );
  const dayOf = ({ measuredAt }: Weight): string => describeDay(dateAt(Date.parse(measuredAt), zone), today);

  return (
    <Card role="group" aria-label="Latest weight">
      <Row wrap style={styles.top}>
        <Column gap="none">
          <Text look="display">{describeWeight(latest.grams, unit)}</Text>
          <Caption>Weighed {dayOf(latest)}</Caption>
        </Column>
        <Segments label="Unit" groups={[UNIT_OPTIONS]} value={unit} onChange={onUnit} />
      </Row>
      {previous && (
        <Row wrap style={styles.change}>
          <Icon name={TRENDS[Math.sign(latest.grams - previous.grams) + 1]!} size={18} colour="sky" />
          <Text look="strong">{describeWeightChange(previous.grams, latest.grams, unit)}</Text>
          <Caption>since {dayOf(previous) === dayOf(latest) ? 'earlier that day' : dayOf(previous)}</Caption>
        </Row>
      )}
      <View testID="chart room" style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {chart ? (
          width > 0 && <WeightDrawing chart={chart} width={width} height={PLOT_HEIGHT} />
        ) : (
          <Text colour="muted" style={styles.nothing}>
            No weights in this range.
          </Text>
        )}
      </View>
      <Segments label="Range" groups={[RANGE_OPTIONS]} value={range} onChange={onRange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  change: { rowGap: 0 },
  // With its labels, so that nothing moves when it has loaded.
  chart: { minHeight: PLOT_HEIGHT + 42, justifyContent: 'center' },
  nothing: { textAlign: 'center' },
});
