import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

import { describeAvailability, type Availability } from './availability';

export function AvailabilityText({ availability }: { availability: Availability }): ReactNode {
  const { label, color } = describeAvailability(availability, useNow());
  return (
    <Text variant="footnote" weight="semibold" color={color} tabular>
      {label}
    </Text>
  );
}
