import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

export function DistanceText({ distanceM }: { distanceM: number }): ReactNode {
  return (
    <Text variant="footnote" weight="semibold" tabular>
      {useFormatters().formatDistance(distanceM)}
    </Text>
  );
}
