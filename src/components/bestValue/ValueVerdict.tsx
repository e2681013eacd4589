import MapPin from 'lucide-react-native/icons/map-pin';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationValue } from '@/api/bestValue';
import { Card, Insight } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useFillUp } from '@/store/useFillUp';
import type { LatLng } from '@/utils/geo';

import { CostComparison } from './CostComparison';

const verdictStyles = {
  SAVES: { icon: PiggyBank, color: 'priceLow' },
  NOT_WORTH_THE_DRIVE: { icon: Scale, color: 'secondary' },
  IS_NEAREST: { icon: MapPin, color: 'tint' },
} as const;

function VerdictCard({ stationId, origin }: { stationId: string; origin: LatLng }): ReactNode {
  const { t } = useTranslation('prices');
  const { formatMoney } = useFormatters();
  const fillUp = useFillUp();
  const comparison = useStationValue(stationId, origin, fillUp).data?.comparison;
  if (!comparison) return null;

  const amount = formatMoney(Math.abs(comparison.saving));
  return (
    <Card className="overflow-hidden">
      <Insight
        {...verdictStyles[comparison.verdict]}
        message={t(`value.${comparison.verdict}`, { amount })}
      >
        <CostComparison comparison={comparison} fillUp={fillUp} />
      </Insight>
    </Card>
  );
}

/** Whether the drive to a station pays off. Absent without a position or a current price. */
export function ValueVerdict({ stationId }: { stationId: string }): ReactNode {
  const position = useCoarsePosition();
  return position && <VerdictCard key={stationId} stationId={stationId} origin={position} />;
}
