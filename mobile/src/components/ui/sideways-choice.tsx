import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/theme';
import { Choice, type Option } from './chips';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One line of chips, however many. It runs out to the page's edges, which shows that it scrolls. */
export function SidewaysChoice<Value>(props: Props<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -space.lg, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
    >
      <Choice {...props} inLine />
    </ScrollView>
  );
}
