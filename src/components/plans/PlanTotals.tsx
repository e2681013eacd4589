import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface PlanTotalsProps {
  rows: { label: string; value: string }[];
  /** The assumptions behind the figures. */
  note: string;
}

export function PlanTotals({ rows, note }: PlanTotalsProps): ReactNode {
  return (
    <View className="gap-1.5 border-t border-separator pt-3">
      {rows.map(({ label, value }, index) => (
        <View key={index} className="flex-row justify-between gap-3">
          <Text variant="footnote" className="shrink">
            {label}
          </Text>
          <Text variant="footnote" weight="semibold" tabular>
            {value}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="secondary">
        {note}
      </Text>
    </View>
  );
}
