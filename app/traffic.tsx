import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { TrafficParameters } from '@/components/traffic/openTraffic';
import { TrafficScreen } from '@/components/traffic/TrafficScreen';

export default function TrafficRoute(): ReactNode {
  const { incidentId, view } = useLocalSearchParams<TrafficParameters>();
  return <TrafficScreen incidentId={incidentId} view={view} />;
}
